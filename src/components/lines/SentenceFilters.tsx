import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MASTERY_FILTERS, type LineFilter } from '../../domain/lines/filter';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipStrip } from '../ui/ChipRow';
import { TextField } from '../ui/TextField';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { MasteryProgress } from './MasteryProgress';
import { MasteryRing } from './MasteryRing';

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

const styles = StyleSheet.create({
  filters: { gap: 7, paddingBottom: 7 },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
});
