import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STAGES } from '../../domain/laps/stages';
import { useAppSelector, useLapSummary } from '../../hooks/store';
import { selectLaps } from '../../stores/openFilm/selectors';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { StageSquare } from '../ui/StageSquare';
import { Text } from '../ui/Text';
import { LapGrid } from './LapGrid';

export function GridCard(): ReactElement {
  const { t } = useTranslation();
  const laps = useAppSelector(selectLaps);
  const { status, stage: openStage, percent } = useLapSummary();

  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        <LapGrid
          laps={laps}
          status={status}
          stage={openStage}
          percent={percent}
        />
      </View>
      <View style={styles.legend}>
        {STAGES.map(stage => (
          <View key={stage} accessible>
            <Row gap={6}>
              <StageSquare stage={stage} />
              <Text type="figure">
                {laps.filter(lap => lap === stage).length}
              </Text>
            </Row>
            <Text type="small" colour="quiet" maxFontSizeMultiplier={1.15}>
              {t(`film.stages.${stage}.name`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14, paddingVertical: 12 },
  grid: { flex: 2, maxWidth: 340, justifyContent: 'center' },
  legend: { flex: 1, justifyContent: 'space-between' },
});
