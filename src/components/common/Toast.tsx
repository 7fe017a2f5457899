import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePageInsets } from '../../hooks/usePageInsets';
import { toastHidden } from '../../stores/toast';
import { PAGE_MARGIN, RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { FadeIn } from '../ui/FadeIn';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const VISIBLE_MS = 4000;

export function Toast(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = usePageInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const message =
    toast && t(`common.toast.${toast.kind}`, { number: toast.lapNumber });

  useAnnouncement(message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastHidden()), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;
  return (
    <View style={[layout.absoluteFill, layout.ignoreTouches, insets]}>
      <FadeIn key={message} fromY={-12} style={styles.toast}>
        <Text type="bodyStrong" colour="page">
          {message}
        </Text>
      </FadeIn>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  toast: {
    maxWidth: 480,
    alignSelf: 'center',
    marginTop: TOUCH_TARGET + 16,
    marginHorizontal: PAGE_MARGIN,
    paddingHorizontal: 16,
    paddingVertical: 13,
    borderRadius: RADIUS.card,
    backgroundColor: palette.text,
    boxShadow: '0 4px 16px #00000040',
  },
}));
