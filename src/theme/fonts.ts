// Each weight is imported by its own path, so that the others stay out of the bundle.
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_400Regular_Italic } from '@expo-google-fonts/source-serif-4/400Regular_Italic';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, type TextStyle } from 'react-native';

const TYPEFACES = {
  JetBrainsMono_700Bold,
  SourceSerif4_400Regular,
  SourceSerif4_400Regular_Italic,
  SourceSerif4_600SemiBold,
  SourceSerif4_700Bold,
};

export const FONT_FILES = { ...TYPEFACES, ...Ionicons.font };

function set(
  fontFamily: keyof typeof TYPEFACES,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

export const TYPE = StyleSheet.create({
  display: set('SourceSerif4_700Bold', 44, 56),
  title: { ...set('SourceSerif4_700Bold', 30, 38), letterSpacing: -0.5 },
  heading: { ...set('SourceSerif4_700Bold', 27, 34), letterSpacing: -0.5 },
  subheading: set('SourceSerif4_700Bold', 19, 25),
  lineLarge: set('SourceSerif4_600SemiBold', 20, 26),
  // Tightened to the width of `line`, so that a row keeps its height when it lights up.
  lineCurrent: {
    ...set('SourceSerif4_600SemiBold', 16, 22),
    letterSpacing: -0.2,
  },
  line: set('SourceSerif4_400Regular', 16, 22),
  quote: set('SourceSerif4_400Regular_Italic', 16, 21),
  quoteSmall: set('SourceSerif4_400Regular_Italic', 14, 19),
  label: {
    ...set('JetBrainsMono_700Bold', 11, 16),
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  figure: set('JetBrainsMono_700Bold', 11, 16),
  figureLarge: set('JetBrainsMono_700Bold', 14, 20),
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 19 },
  control: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
  action: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
});

export type TypeStyle = keyof typeof TYPE;
