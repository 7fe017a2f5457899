import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../common/Notice';
import { Chip } from '../ui/Chip';

export function SkipNotice({
  onUndo,
  children,
}: PropsWithChildren<{ onUndo(): void }>): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice
      icon="play-forward-outline"
      colour="coral"
      message={t('player.skipped')}
    >
      <Chip isGold label={t('common.undo')} onPress={onUndo} />
      {children}
    </Notice>
  );
}
