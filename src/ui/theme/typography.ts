interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  fontVariant?: ['tabular-nums'];
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

/** Each weight is its own family: Android ignores `fontWeight` for a font loaded at runtime. */
export const FONT_FAMILIES = {
  display: 'BarlowSemiCondensed_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
} as const;

/** Largest system text scale that each size group follows. Large numbers need less enlargement. */
export const MAX_FONT_SCALE = { display: 1.3, text: 2 } as const;

function createDisplayStyle(fontSize: number, lineHeight: number, fontScale: number): TypeStyle {
  const scale = Math.min(fontScale, MAX_FONT_SCALE.display);
  return {
    fontFamily: FONT_FAMILIES.display,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    fontVariant: ['tabular-nums'],
  };
}

export type TextVariant =
  | 'hero'
  | 'title'
  | 'figure'
  | 'heading'
  | 'bodyStrong'
  | 'body'
  | 'captionStrong'
  | 'caption'
  | 'label'
  | 'tab';

export function createTypography(fontScale: number): Record<TextVariant, TypeStyle> {
  const createTextStyle = (
    fontFamily: string,
    fontSize: number,
    lineHeight: number,
  ): TypeStyle => ({
    fontFamily,
    fontSize: fontSize * fontScale,
    lineHeight: lineHeight * fontScale,
  });
  return {
    hero: createDisplayStyle(56, 62, fontScale),
    title: createDisplayStyle(34, 40, fontScale),
    figure: createDisplayStyle(22, 27, fontScale),
    heading: createTextStyle(FONT_FAMILIES.semibold, 17, 22),
    bodyStrong: createTextStyle(FONT_FAMILIES.semibold, 15, 21),
    body: createTextStyle(FONT_FAMILIES.regular, 15, 21),
    captionStrong: createTextStyle(FONT_FAMILIES.semibold, 13, 18),
    caption: createTextStyle(FONT_FAMILIES.regular, 13, 18),
    tab: { ...createDisplayStyle(11, 15, fontScale), fontFamily: FONT_FAMILIES.semibold },
    label: {
      ...createTextStyle(FONT_FAMILIES.semibold, 11, 15),
      letterSpacing: 0.8,
      textTransform: 'uppercase',
    },
  };
}
