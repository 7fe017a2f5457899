import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLapSummary } from '../../hooks/store';
import { useScreenShape } from '../../hooks/useScreenShape';
import type { LibraryEntry } from '../../stores/library/slice';
import { themedStyles } from '../../theme/useTheme';
import { FilmStill } from '../film/FilmStill';
import { LapAction } from '../film/LapAction';
import { FilmTitle, LapCount } from '../film/LapCount';
import { LapGrid } from '../film/LapGrid';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { RaisedButton } from '../ui/RaisedButton';
import { Row } from '../ui/Row';
import { StageSquare } from '../ui/StageSquare';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  entry: LibraryEntry;
  onPress(): void;
  onLongPress(): void;
}

/** The film that was used last. */
export function FeaturedFilmCard({
  entry,
  onPlay,
  ...touchable
}: Props & { onPlay(): void }): ReactElement {
  const styles = useStyles();
  const { isShort } = useScreenShape();
  const { film, laps, isVideoMissing } = entry;
  const lap = useLapSummary(film.id);
  const { label, statusRow } = useDescription(entry);

  return (
    <Card isFlush style={styles.featured}>
      <Touchable {...touchable} label={label}>
        <View style={{ aspectRatio: isShort ? 2.4 : 1.88 }}>
          <FilmStill path={film.stillPath} />
        </View>
        <View style={styles.summary}>
          <FilmTitle
            title={film.title}
            lapCount={laps.length}
            type="subheading"
          />
          {statusRow}
          <View style={styles.wideGrid}>
            <LapGrid columns={20} laps={laps} current={lap} />
          </View>
        </View>
      </Touchable>
      {!isVideoMissing && (
        <View style={styles.action}>
          <LapAction filmId={film.id} onPlay={onPlay} />
        </View>
      )}
    </Card>
  );
}

export function FilmCard({ entry, ...touchable }: Props): ReactElement {
  const styles = useStyles();
  const { label, statusRow } = useDescription(entry);

  return (
    <RaisedButton
      {...touchable}
      tone="card"
      label={label}
      style={styles.card}
      faceStyle={styles.face}
    >
      <View style={styles.grid}>
        <LapGrid laps={entry.laps} />
      </View>
      <View style={styles.words}>
        <LapCount count={entry.laps.length} />
        <Text type="subheading" numberOfLines={3}>
          {entry.film.title}
        </Text>
        {statusRow}
      </View>
      <Icon name="chevron-forward" size={18} colour="quiet" />
    </RaisedButton>
  );
}

function useDescription({ film, laps, isVideoMissing }: LibraryEntry): {
  label: string;
  statusRow: ReactElement;
} {
  const { t } = useTranslation();
  const stage = film.currentStage;
  const status = isVideoMissing
    ? t('film.videoMissing')
    : t('film.stageAndName', { stage, name: t(`film.stages.${stage}.name`) });

  return {
    label: `${film.title}, ${t('film.grid', { count: laps.length })}, ${status}`,
    statusRow: (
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
    ),
  };
}

const useStyles = themedStyles(palette => ({
  featured: { marginBottom: 16, boxShadow: `0 4px 0 ${palette.cardEdge}` },
  summary: { gap: 2, padding: 14 },
  wideGrid: { marginTop: 10 },
  action: { gap: 8, paddingHorizontal: 14, paddingBottom: 14 },
  card: { marginBottom: 12 },
  face: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  grid: { width: 92, marginRight: 2 },
  words: { flex: 1, gap: 4 },
}));
