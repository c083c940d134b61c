export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { cell: 14, card: 18, pill: 999 } as const;

export const textSize = { label: 11, caption: 13, body: 15, heading: 17, number: 22, title: 30, hero: 56 } as const;

/** One family a weight: Android does not select a weight within a font loaded at run time. */
export const fontFamily = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const targetSize = { minimum: 44, main: 52 } as const;

export const contentWidth = { readable: 640, wide: 1120 } as const;
export type ContentWidth = keyof typeof contentWidth;
