import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../../theme/useTheme';
import { layout } from './layout';

/** Covers its parent, and so keeps touches from it. */
export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { gold } = usePalette();

  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={gold}
      style={layout.absoluteFill}
    />
  );
}
