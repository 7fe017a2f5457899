import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppSelector } from '../../hooks/store';
import {
  selectFilm,
  selectLeadingLines,
  selectLines,
} from '../../stores/openFilm/selectors';
import { selectSubtitleMode } from '../../stores/playback/selectors';
import { EmptyState } from '../common/EmptyState';
import { ScrollArea } from '../common/ScrollArea';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { FollowingList } from './FollowingList';

interface Props {
  /** What shows while the list is folded, in place of the stage's advice. It also keeps the list folded. */
  cover?: ReactElement;
}

/** With subtitles off the list is folded away, so that it gives nothing away. */
export function PlayerLines({ cover }: Props): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const hasLines = useAppSelector(selectLines).length > 0;
  const canFold =
    useAppSelector(selectSubtitleMode) === 'none' || cover !== undefined;
  const stage = useAppSelector(state => selectFilm(state).currentStage);
  const [isUnfolded, setIsUnfolded] = useState(false);

  const advice = (
    <ScrollArea>
      <Text type="quote" colour="quiet" isCentred style={styles.advice}>
        {t(`film.stages.${stage}.body`)}
      </Text>
    </ScrollArea>
  );

  return (
    <View style={layout.fill}>
      {hasLines && (isUnfolded || !canFold) ? (
        // A new width gives the rows new heights, so the old scroll offset would show other lines.
        <FollowingList key={width} />
      ) : (
        (cover ?? advice)
      )}
      {hasLines && canFold && (
        <View style={layout.centre}>
          <Chip
            icon={isUnfolded ? 'chevron-up' : 'list'}
            label={t(isUnfolded ? 'player.hideLines' : 'player.showLines')}
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        </View>
      )}
    </View>
  );
}

/** A tablet's second pane. */
export function LinePanel(): ReactElement {
  const { t } = useTranslation();
  const hasLines = useAppSelector(selectLines).length > 0;
  const total = useAppSelector(selectLeadingLines).length;

  return (
    <Card isFlush style={styles.panel}>
      <Text
        type="label"
        colour="goldText"
        role="heading"
        style={styles.heading}
      >
        {t('player.panel', { total })}
      </Text>
      {hasLines ? (
        <PlayerLines />
      ) : (
        <EmptyState
          icon="chatbox-ellipses-outline"
          title={t('lines.emptyTitle')}
          body={t('lines.emptyBody')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  advice: { marginVertical: 'auto', paddingHorizontal: 16 },
  panel: { flex: 1, paddingHorizontal: 8, paddingBottom: 8 },
  heading: { paddingHorizontal: 12, paddingTop: 18, paddingBottom: 8 },
});
