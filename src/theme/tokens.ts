import type { Stage } from '../domain/laps/stages';

export const LIGHT = {
  page: '#F4EFE3',
  card: '#FFFFFF',
  cardEdge: '#E3D9C0',
  chip: '#EEE6D2',
  /** The chosen segment of a picker. */
  thumb: '#FFFFFF',
  hairline: '#E5DCC4',
  scrim: '#00000088',
  text: '#2D2418',
  quiet: '#6E5F47',
  /** The palest text that keeps a contrast of 4.5 on the page. */
  faint: '#756C5E',
  gold: '#C58B1B',
  goldEdge: '#96660A',
  goldText: '#8B5A00',
  goldTint: '#F3E7CB',
  onGold: '#3A2400',
  blue: '#35588A',
  violet: '#7C5CBF',
  violetEdge: '#5A3F96',
  coral: '#D0664A',
  teal: '#3F8B7B',
  tealText: '#2C6F61',
  /** Text and icons on violet, teal or the error colour. */
  onAccent: '#FFFFFF',
  error: '#B23B3B',
  record: '#C94A42',
  recordEdge: '#93302A',
  onRecord: '#FFFFFF',
  picture: '#000000',
  captionBox: '#000000B8',
};

export type Palette = typeof LIGHT;
export type Colour = keyof Palette;

export const DARK: Palette = {
  ...LIGHT,
  page: '#0E0D10',
  card: '#1A1A24',
  cardEdge: '#07070A',
  chip: '#23222F',
  thumb: '#3B3A4A',
  hairline: '#31313A',
  scrim: '#000000AA',
  text: '#F3EEE4',
  quiet: '#ABAAAB',
  faint: '#8B8A8E',
  gold: '#FFD166',
  goldEdge: '#C08F21',
  goldText: '#FFD166',
  goldTint: '#382F1F',
  blue: '#5B86C4',
  violet: '#B59CEB',
  violetEdge: '#7C5CBF',
  coral: '#E07A5F',
  teal: '#4CAF9A',
  tealText: '#4CAF9A',
  onAccent: '#16121F',
  error: '#E57373',
};

export const STAGE_COLOURS: Record<Stage, Colour> = {
  1: 'blue',
  2: 'violet',
  3: 'coral',
  4: 'teal',
  5: 'gold',
};

export const PAGE_MARGIN = 18;
export const COLUMN_WIDTH = 640;
export const TOUCH_TARGET = 44;
export const RADIUS = { card: 14, dialog: 18, sheet: 24, pill: 999 };
