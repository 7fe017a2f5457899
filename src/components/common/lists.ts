/** What every FlashList in the app has in common. */
export const LIST_DEFAULTS = {
  keyExtractor: (item: { id: string }): string => item.id,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  showsVerticalScrollIndicator: false,
  // Left on, it would keep a row that was added at the top out of sight.
  maintainVisibleContentPosition: { disabled: true },
} as const;
