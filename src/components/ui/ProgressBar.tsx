import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Colour } from '../../theme/tokens';
import { themedStyles, usePalette } from '../../theme/useTheme';

interface Props {
  label: string;
  /** Laid end to end. The first is the progress that is announced. */
  parts: { share: number; colour: Colour }[];
}

export function ProgressBar({ label, parts }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((parts[0]?.share ?? 0) * 100)}
      style={styles.track}
    >
      {parts.map(({ share, colour }) => (
        <View
          key={colour}
          style={{ width: `${share * 100}%`, backgroundColor: palette[colour] }}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: palette.hairline,
  },
}));
