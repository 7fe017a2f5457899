import { StyleSheet } from 'react-native';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  absoluteFill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  /** Lets touches through to what lies beneath, but for those on its children. */
  passThrough: { pointerEvents: 'box-none' },
  ignoreTouches: { pointerEvents: 'none' },
});
