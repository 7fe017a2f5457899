import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '../../theme/tokens';

const GAP = 6;

/** Chips inside a card, wrapping onto further rows. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.wrapping}>{children}</View>;
}

/** Chips across the page, scrolling out to its edges when they do not fit. */
export function ChipStrip({
  isCentred = false,
  children,
}: PropsWithChildren<{ isCentred?: boolean }>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.chips, isCentred && styles.centred]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: GAP,
  },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  chips: { flexGrow: 1, gap: GAP, paddingHorizontal: PAGE_MARGIN },
  centred: { justifyContent: 'center', paddingHorizontal: GAP },
});
