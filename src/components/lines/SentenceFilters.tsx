import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type LineFilter, MASTERY_FILTERS } from '../../domain/lines/filter';
import { useAppSelector } from '../../hooks/store';
import {
  selectEnglishLines,
  selectMasteryCounts,
} from '../../stores/openFilm/selectors';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipStrip } from '../ui/ChipRow';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { MASTERY_COLOURS, MasteryRing } from './MasteryRing';

const FURTHEST_FIRST = ['mastered', 'almost', 'practising'] as const;

interface Props {
  filter: LineFilter;
  isSearching: boolean;
  onChange(filter: LineFilter): void;
}

export function SentenceFilters({
  filter,
  isSearching,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.filters}>
      {isSearching ? (
        <Card isFlush style={styles.search}>
          <Icon name="search" size={18} colour="quiet" />
          <TextField
            label={t('lines.search')}
            placeholder={t('lines.search')}
            value={filter.query}
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="search"
            onChangeText={query => onChange({ ...filter, query })}
            style={layout.fill}
          />
        </Card>
      ) : (
        <MasteryProgress />
      )}
      <ChipStrip>
        {MASTERY_FILTERS.map(mastery => (
          <Chip
            key={mastery}
            role="radio"
            label={t(`lines.mastery.${mastery}`)}
            badge={
              mastery !== 'all' &&
              mastery !== 'notLearned' && <MasteryRing mastery={mastery} />
            }
            isOn={mastery === filter.mastery}
            onPress={() => onChange({ ...filter, mastery })}
          />
        ))}
      </ChipStrip>
    </View>
  );
}

function MasteryProgress(): ReactElement {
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

const styles = StyleSheet.create({
  progress: { gap: 5 },
  filters: { gap: 7, paddingBottom: 7 },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
});
