import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FilmSummary } from '../../stores/library/selectors';
import { LapCount } from '../film/LapCount';
import { LapGrid } from '../film/LapGrid';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { RaisedButton } from '../ui/RaisedButton';
import { Row } from '../ui/Row';
import { StageSquare } from '../ui/StageSquare';
import { Text } from '../ui/Text';

interface Props {
  film: FilmSummary;
  onPress(): void;
  onLongPress(): void;
}

export function FilmCard({ film, ...touch }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, laps, stage, isVideoMissing } = film;
  const status = isVideoMissing
    ? t('film.videoMissing')
    : t('film.stageAndName', { stage, name: t(`film.stages.${stage}.name`) });

  return (
    <RaisedButton
      {...touch}
      tone="card"
      label={`${title}, ${t('film.grid', { count: laps.length })}, ${status}`}
      style={styles.card}
      faceStyle={styles.face}
    >
      <View style={styles.grid}>
        <LapGrid laps={laps} />
      </View>
      <View style={styles.words}>
        <LapCount count={laps.length} />
        <Text type="subheading" numberOfLines={3}>
          {title}
        </Text>
        <Row gap={6}>
          {!isVideoMissing && <StageSquare stage={stage} />}
          <Text
            type="small"
            colour={isVideoMissing ? 'error' : 'quiet'}
            style={layout.shrink}
          >
            {status}
          </Text>
        </Row>
      </View>
      <Icon name="chevron-forward" size={18} colour="quiet" />
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  face: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  grid: { width: 92, marginRight: 2 },
  words: { flex: 1, gap: 4 },
});
