import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Text } from '../ui/Text';
import { StepCard, type StepState } from './StepCard';
import type { ImportStatus } from './useVideoImport';
import { VideoStatus } from './VideoStatus';

interface Props {
  status: ImportStatus | null;
  onChoose(): void;
}

export function VideoStep({ status, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const state = stateOf(status);

  return (
    <StepCard heading={[1, t('import.video')]} state={state}>
      {status ? (
        <VideoStatus status={status} />
      ) : (
        <Text type="small" colour="quiet">
          {t('import.videoHint')}
        </Text>
      )}
      <ChipRow>
        <Chip
          label={t('import.chooseVideo')}
          text={status ? t('import.chooseAgain') : undefined}
          isGold={state !== 'done'}
          isDisabled={status?.kind === 'copying'}
          onPress={onChoose}
        />
      </ChipRow>
    </StepCard>
  );
}

function stateOf(status: ImportStatus | null): StepState {
  if (!status || status.kind === 'copying') return 'open';
  return status.kind === 'imported' ? 'done' : 'failed';
}
