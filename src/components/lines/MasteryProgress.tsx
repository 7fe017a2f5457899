import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/store';
import {
  selectEnglishLines,
  selectMasteryCounts,
} from '../../stores/openFilm/selectors';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { MASTERY_COLOURS } from './MasteryRing';

const FURTHEST_FIRST = ['mastered', 'almost', 'practising'] as const;

export function MasteryProgress(): ReactElement {
  const { t } = useTranslation();
  const counts = useAppSelector(selectMasteryCounts);
  const total = useAppSelector(selectEnglishLines).length;
  const label = t('lines.masteredSoFar', { mastered: counts.mastered, total });

  return (
    <View style={styles.progress}>
      <Text type="label" colour="goldText">
        {label}
      </Text>
      <ProgressBar
        label={label}
        parts={FURTHEST_FIRST.map(mastery => ({
          share: counts[mastery] / total,
          colour: MASTERY_COLOURS[mastery],
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: 5 } });
