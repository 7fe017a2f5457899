import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { stageChange } from '../../domain/films/film';
import { missingForStage, type Stage, STAGES } from '../../domain/laps/stages';
import {
  useAppDispatch,
  useAppSelector,
  useLapSummary,
} from '../../hooks/store';
import { restartFilm } from '../../stores/library/changeFilm';
import {
  selectAvailableSubtitles,
  selectFilmId,
} from '../../stores/openFilm/selectors';
import { Dialog } from '../common/Dialog';
import { InlineMessage } from '../common/InlineMessage';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StageSquare } from '../ui/StageSquare';
import { Text } from '../ui/Text';

export function StagePicker(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filmId = useAppSelector(selectFilmId);
  const available = useAppSelector(selectAvailableSubtitles);
  const lap = useLapSummary();
  const [askedStage, setAskedStage] = useState<Stage | null>(null);

  function changeTo(stage: Stage): void {
    setAskedStage(null);
    void dispatch(restartFilm(filmId, stageChange(stage)));
  }

  return (
    <View style={styles.picker}>
      <Text type="label" colour="quiet">
        {t('film.stage')}
      </Text>
      <SegmentedControl
        label={t('film.stage')}
        segments={STAGES.map(stage => ({
          value: stage,
          text: String(stage),
          label: t('film.stageAndName', {
            stage,
            name: t(`film.stages.${stage}.name`),
          }),
          badge: <StageSquare stage={stage} />,
          isDisabled: missingForStage(stage, available) !== undefined,
        }))}
        chosen={lap.stage}
        onChoose={lap.hasProgressToLose ? setAskedStage : changeTo}
      />
      <View>
        <Text type="subheading">{t(`film.stages.${lap.stage}.title`)}</Text>
        <Text colour="quiet">{t(`film.stages.${lap.stage}.body`)}</Text>
      </View>
      {!available.native && (
        <InlineMessage
          icon="lock-closed-outline"
          text={t('film.stageNeeds.native')}
        />
      )}
      {!available.english && (
        <InlineMessage
          icon="lock-closed-outline"
          text={t('film.stageNeeds.english')}
        />
      )}
      {askedStage && (
        <Dialog
          title={t('film.changeStage.title', { stage: askedStage })}
          body={t('film.lapEnds', { percent: lap.percent })}
          confirmLabel={t('film.changeStage.confirm')}
          onConfirm={() => changeTo(askedStage)}
          onClose={() => setAskedStage(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 8 },
});
