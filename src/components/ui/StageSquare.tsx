import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Stage } from '../../domain/laps/stages';
import { STAGE_COLOURS } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';

export const SQUARE_ROUNDING = 0.27;

interface Props {
  stage: Stage;
  size?: number;
}

export function StageSquare({ stage, size = 10 }: Props): ReactElement {
  const backgroundColor = usePalette()[STAGE_COLOURS[stage]];
  const borderRadius = size * SQUARE_ROUNDING;

  return (
    <View
      style={{ width: size, height: size, borderRadius, backgroundColor }}
    />
  );
}
