import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { useDependencies } from '../../hooks/services';
import { useSize } from '../../hooks/useSize';
import { usePalette } from '../../theme/useTheme';
import { layout } from '../ui/layout';
import { Logo } from '../ui/Logo';

/** Fills its parent. The app's logo stands in until there is a still, or if it cannot be shown. */
export function FilmStill({ path }: { path: string | null }): ReactElement {
  const { files } = useDependencies();
  const [{ height }, onLayout] = useSize();
  const backgroundColor = usePalette().chip;

  return (
    <View
      onLayout={onLayout}
      style={[layout.absoluteFill, layout.centre, { backgroundColor }]}
    >
      <Logo squareSize={height / 11} />
      {path && (
        <Image
          testID="still"
          aria-hidden
          source={{ uri: files.uriOf(path) }}
          // A still has the film's full size, so Android scales it down as it decodes it.
          resizeMethod="resize"
          style={layout.absoluteFill}
        />
      )}
    </View>
  );
}
