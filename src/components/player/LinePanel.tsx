import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAppSelector } from '../../hooks/store';
import {
  selectEnglishLines,
  selectLines,
} from '../../stores/openFilm/selectors';
import { EmptyState } from '../common/EmptyState';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { FollowingList } from './FollowingList';

/** A tablet's second pane. */
export function LinePanel(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const hasLines = useAppSelector(selectLines).length > 0;
  const total = useAppSelector(selectEnglishLines).length;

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
        // A new width gives the rows new heights, so the old scroll offset would show other lines.
        <FollowingList key={width} />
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
  panel: { flex: 1, paddingHorizontal: 8 },
  heading: { paddingHorizontal: 12, paddingTop: 18, paddingBottom: 8 },
});
