export const FONT = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE_SCALE = {
  figure: { fontFamily: FONT.bold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: FONT.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  button: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 16 },
} as const;
