import type { ComponentProps, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

interface Props extends ComponentProps<typeof ScrollView> {
  gap?: number;
  ref?: Ref<ScrollView>;
}

/** A page's body, which scrolls only when it has to. */
export function ScrollArea({ gap = 12, ...rest }: Props): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap }]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
