import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { leadingSlot, type SyncStatus } from '../../domain/lines/tracks';
import { useAppSelector } from '../../hooks/store';
import {
  selectEnglishLines,
  selectMasteryCounts,
  selectTracks,
} from '../../stores/openFilm/selectors';
import { Icon, type IconName } from '../ui/Icon';
import { RaisedButton } from '../ui/RaisedButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Loops may hold the wrong words while a fit runs, and after one that found nothing. */
const SYNC_ICONS: Partial<Record<SyncStatus, IconName>> = {
  pending: 'hourglass-outline',
  unsure: 'alert-circle-outline',
};

interface Props {
  onOpen(screen: 'Sentences' | 'Notes' | 'Subtitles'): void;
}

export function FilmTiles({ onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { mastered } = useAppSelector(selectMasteryCounts);
  const total = useAppSelector(selectEnglishLines).length;
  const noteCount = useAppSelector(state => state.openFilm.notes.length);
  const tracks = useAppSelector(selectTracks);
  const syncStatus = tracks[leadingSlot(tracks)]?.syncStatus ?? 'unchecked';
  const languages = [tracks.english, tracks.native].flatMap(track =>
    track ? [track.language.slice(0, 2).toUpperCase()] : [],
  );

  return (
    <Row style={styles.tiles}>
      <Tile
        icon="chatbox-ellipses-outline"
        label={t('lines.title')}
        figure={total > 0 ? `${mastered}/${total}` : ''}
        onPress={() => onOpen('Sentences')}
      />
      <Tile
        icon="document-text-outline"
        label={t('notes.title')}
        figure={noteCount > 0 ? String(noteCount) : ''}
        onPress={() => onOpen('Notes')}
      />
      <Tile
        icon={SYNC_ICONS[syncStatus] ?? 'text-outline'}
        label={t('subtitles.title')}
        figure={languages.join('·')}
        onPress={() => onOpen('Subtitles')}
      />
    </Row>
  );
}

interface TileProps {
  icon: IconName;
  label: string;
  figure: string;
  onPress(): void;
}

function Tile({ icon, figure, ...touch }: TileProps): ReactElement {
  return (
    <RaisedButton
      {...touch}
      tone="card"
      style={styles.tile}
      faceStyle={styles.face}
    >
      <Row isSpread gap={2}>
        <Icon name={icon} colour="goldText" />
        <Text type="figure" colour="quiet" maxFontSizeMultiplier={1}>
          {figure}
        </Text>
      </Row>
      <Text type="control">{touch.label}</Text>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', marginBottom: 4 },
  tile: { flex: 1 },
  face: {
    flexGrow: 1,
    minHeight: 68,
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
});
