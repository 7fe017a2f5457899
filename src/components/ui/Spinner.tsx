import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '../../theme/useTheme';
import { layout } from './layout';

/** Covers its parent, and so keeps touches from it. */
export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { gold } = usePalette();

  return (
    // Fabric would flatten a view that has only layout, and touches would pass through.
    <View collapsable={false} style={[layout.absoluteFill, layout.centre]}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={gold}
      />
    </View>
  );
}
