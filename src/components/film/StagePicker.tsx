import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { stageChange } from '../../domain/films/film';
import {
  isStageAvailable,
  SHADOWING_STAGE,
  type Stage,
  STAGES,
} from '../../domain/laps/stages';
import {
  useAppDispatch,
  useAppSelector,
  useLapSummary,
} from '../../hooks/store';
import { restartFilm } from '../../stores/library/changeFilm';
import {
  selectAvailableSubtitles,
  selectEnglishLines,
  selectFilm,
} from '../../stores/openFilm/selectors';
import { Dialog } from '../common/Dialog';
import { InlineMessage } from '../common/InlineMessage';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StageSquare } from '../ui/StageSquare';
import { Text } from '../ui/Text';

export function StagePicker({
  onShadow,
}: {
  onShadow(lineId: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: filmId, lastLineId } = useAppSelector(selectFilm);
  const lines = useAppSelector(selectEnglishLines);
  const lineIndex = Math.max(
    0,
    lines.findIndex(({ id }) => id === lastLineId),
  );
  const lastLine = lines[lineIndex];
  const available = useAppSelector(selectAvailableSubtitles);
  const lap = useLapSummary();
  const [askedStage, setAskedStage] = useState<Stage | null>(null);

  function changeTo(stage: Stage): void {
    setAskedStage(null);
    void dispatch(restartFilm(filmId, stageChange(stage)));
  }

  return (
    <View style={styles.picker}>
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
          isDisabled: !isStageAvailable(stage, available),
        }))}
        chosen={lap.stage}
        onChoose={lap.hasProgressToLose ? setAskedStage : changeTo}
      />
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
      <View>
        <Row isSpread>
          <Text type="subheading" style={layout.shrink}>
            {t('film.stageAndName', {
              stage: lap.stage,
              name: t(`film.stages.${lap.stage}.title`),
            })}
          </Text>
          {lap.stage === SHADOWING_STAGE && lastLine && (
            <Chip
              isGold
              icon="mic-outline"
              label={t('film.lastLine', { number: lineIndex + 1 })}
              onPress={() => onShadow(lastLine.id)}
            />
          )}
        </Row>
        <Text colour="quiet">{t(`film.stages.${lap.stage}.body`)}</Text>
      </View>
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
  picker: { gap: 6 },
});
