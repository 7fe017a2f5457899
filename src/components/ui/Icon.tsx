import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { Colour } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
}

export function Icon({
  name,
  size = 20,
  colour = 'text',
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Ionicons name={name} size={size} color={palette[colour]} aria-hidden />
  );
}
