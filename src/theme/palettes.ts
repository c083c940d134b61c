const lightPalette = {
  page: '#FAFAF9',
  card: '#FFFFFF',
  well: '#F0F0EE',
  line: '#E2E2DF',
  text: '#111111',
  muted: '#595959',
  accent: '#FF6A2B',
  onAccent: '#140A05',
  accentText: '#B93F0A',
  accentTint: '#FAEAE2',
  best: '#6D28D9',
  bestTint: '#EEE6FB',
  positive: '#06744F',
  positiveTint: '#E1F0EA',
  negative: '#C22020',
  negativeTint: '#FAE7E7',
  warning: '#8A5A00',
  warningTint: '#F3ECDD',
  scrim: '#00000066',
};

export type Palette = typeof lightPalette;
export type PaletteColor = keyof Palette;

const darkPalette: Palette = {
  page: '#060606',
  card: '#141414',
  well: '#202020',
  line: '#2C2C2C',
  text: '#F5F5F5',
  muted: '#A3A3A3',
  accent: '#FF6A2B',
  onAccent: '#140A05',
  accentText: '#FF8A55',
  accentTint: '#33200F',
  best: '#C4A5FF',
  bestTint: '#292236',
  positive: '#4ADE9B',
  positiveTint: '#142C22',
  negative: '#FF8080',
  negativeTint: '#351C1C',
  warning: '#FFC24D',
  warningTint: '#312814',
  scrim: '#000000B3',
};

export const palettes = { light: lightPalette, dark: darkPalette };
export type PaletteName = keyof typeof palettes;

/** Foreground and background of badges and notices. */
export const tones = {
  neutral: { foreground: 'muted', background: 'well' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  best: { foreground: 'best', background: 'bestTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
} as const satisfies Record<string, { foreground: PaletteColor; background: PaletteColor }>;
export type Tone = keyof typeof tones;
