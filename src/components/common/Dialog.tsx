import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePageInsets } from '../../hooks/usePageInsets';
import { RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { FadeIn } from '../ui/FadeIn';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';

interface Props {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  canConfirm?: boolean;
  /** The answer is being carried out, and can no longer be changed. */
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

/** A question with two answers. */
export function Dialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  canConfirm = true,
  isBusy = false,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = usePageInsets();

  return (
    <Overlay onClose={() => isBusy || onClose()}>
      <View style={[layout.fill, layout.centre, layout.passThrough, insets]}>
        <FadeIn fromY={12} role="dialog" aria-modal style={styles.dialog}>
          <ScrollArea gap={8}>
            <Text type="subheading" role="heading">
              {title}
            </Text>
            {body !== undefined && <Text colour="quiet">{body}</Text>}
            {children}
          </ScrollArea>
          <View style={styles.answers}>
            <View style={styles.answer}>
              <Button
                tone="card"
                label={cancelLabel ?? t('common.cancel')}
                isDisabled={isBusy}
                onPress={onClose}
              />
            </View>
            <View style={styles.answer}>
              <Button
                tone={isDestructive ? 'record' : 'gold'}
                label={confirmLabel}
                isDisabled={!canConfirm || isBusy}
                onPress={onConfirm}
              />
            </View>
            {isBusy && <Spinner />}
          </View>
        </FadeIn>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '100%',
    gap: 18,
    padding: 20,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  answers: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8 },
  answer: { flexGrow: 1, minWidth: '45%' },
}));
