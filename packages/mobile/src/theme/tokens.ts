import type { TextStyle, ViewStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 10, button: 12, card: 14, sheet: 24, pill: 999 } as const;

export const size = {
  touch: 44,
  control: 52,
  header: 56,
  tabBar: 60,
  column: 720,
  /** The room that a list leaves at its end for the floating button. */
  fabClearance: 96,
} as const;

export const shadow = {
  card: '0 1px 2px rgba(15, 23, 42, 0.1), 0 4px 12px rgba(15, 23, 42, 0.08)',
  raised: '0 6px 20px rgba(15, 23, 42, 0.3)',
  bar: '0 -2px 12px rgba(15, 23, 42, 0.08)',
} as const;

/** Android picks a bundled weight by family name alone, so no style sets `fontWeight`. */
const font = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  heavy: 'Figtree_800ExtraBold',
} as const;

export const textStyles = {
  display: { fontFamily: font.heavy, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: font.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  section: { fontFamily: font.heavy, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: font.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: font.bold, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: font.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;

/** Keeps content readable on a tablet or a desk. */
export const column = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
} satisfies ViewStyle;
