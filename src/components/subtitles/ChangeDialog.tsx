import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubtitlePlan } from '../../stores/openFilm/planSubtitles';
import { Dialog } from '../common/Dialog';
import { InlineMessage } from '../common/InlineMessage';

interface Props {
  plan: SubtitlePlan;
  onConfirm(plan: SubtitlePlan): void;
  onClose(): void;
}

/** Says what replacing or removing a file will cost, and asks. */
export function ChangeDialog({
  plan,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { removedSlot, droppedMasteryCount, detachedNoteCount } = plan;
  const droppedTakeCount = plan.droppedTakePaths.length;
  const replaceBody = plan.seemsAnotherFilm ? 'otherFilmBody' : 'replaceBody';

  return (
    <Dialog
      isDestructive
      title={t(
        removedSlot
          ? `subtitles.${removedSlot}.removeQuestion`
          : 'subtitles.replaceQuestion',
      )}
      body={t(`subtitles.${removedSlot ? 'removeBody' : replaceBody}`)}
      confirmLabel={t(removedSlot ? 'common.remove' : 'subtitles.replace')}
      onConfirm={() => onConfirm(plan)}
      onClose={onClose}
    >
      {droppedMasteryCount > 0 && (
        <InlineMessage
          icon="pie-chart-outline"
          colour="error"
          text={t('subtitles.dropsMastery', { count: droppedMasteryCount })}
        />
      )}
      {droppedTakeCount > 0 && (
        <InlineMessage
          icon="mic-outline"
          colour="error"
          text={t('subtitles.dropsTakes', { count: droppedTakeCount })}
        />
      )}
      {detachedNoteCount > 0 && (
        <InlineMessage
          icon="document-text-outline"
          text={t('subtitles.keepsNotes', { count: detachedNoteCount })}
        />
      )}
      {plan.resetsStage && (
        <InlineMessage
          icon="refresh"
          colour="error"
          text={t('subtitles.resetsStage')}
        />
      )}
    </Dialog>
  );
}
