import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { splitSpoken } from '../../domain/subtitles/spokenText';
import { usePalette } from '../../theme/useTheme';

/** A line's text for use inside a Text, with speakers' labels and [sounds] dimmed. */
export function SpokenText({ text }: { text: string }): ReactNode {
  return splitSpoken(text).map((segment, index) =>
    segment.isSpoken ? (
      segment.text
    ) : (
      <Dimmed key={index}>{segment.text}</Dimmed>
    ),
  );
}

/** Keeps the type of the Text around it. */
export function Dimmed({ children }: PropsWithChildren): ReactElement {
  return (
    <NativeText style={{ color: usePalette().faint }}>{children}</NativeText>
  );
}
