import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { usePageInsets } from '../../hooks/usePageInsets';
import { restoreNote } from '../../stores/openFilm/notes';
import { toastHidden } from '../../stores/toast';
import { PAGE_MARGIN, RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { FadeIn } from '../ui/FadeIn';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const READING_MS = 4000;
const UNDO_MS = 8000;

export function Toast(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = usePageInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const message =
    toast && t(`common.toast.${toast.kind}`, { number: toast.lapNumber });

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      () => dispatch(toastHidden()),
      toast?.note ? UNDO_MS : READING_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast, message]);

  if (!toast) return null;
  const { note } = toast;

  return (
    <View style={[layout.absoluteFill, layout.passThrough, insets]}>
      <FadeIn
        key={message}
        fromY={-12}
        style={[styles.toast, !note && layout.ignoreTouches]}
      >
        <Text type="bodyStrong" colour="page" style={styles.message}>
          {message}
        </Text>
        {note && (
          <Chip
            isGold
            label={t('common.undo')}
            onPress={() => void dispatch(restoreNote(note))}
          />
        )}
      </FadeIn>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  toast: {
    maxWidth: 480,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: TOUCH_TARGET + 16,
    marginHorizontal: PAGE_MARGIN,
    paddingHorizontal: 16,
    borderRadius: RADIUS.card,
    backgroundColor: palette.text,
    boxShadow: '0 4px 16px #00000040',
  },
  message: { flexShrink: 1, paddingVertical: 13 },
}));
