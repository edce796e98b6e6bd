const sharedColors = {
  primary: '#218383',
  primaryStrong: '#165a5a',
  onPrimary: '#ffffff',
  onArtwork: '#ffffff',
  scrim: '#092022',
  qrBackground: '#ffffff',
  qrForeground: '#162222',
  transparent: 'transparent',
};

const lightColors = {
  ...sharedColors,
  backdrop: 'rgba(9, 32, 34, 0.55)',
  background: '#f2f8f8',
  surface: '#ffffff',
  surfaceVariant: '#e5f0f0',
  text: '#162222',
  textSecondary: '#5e6e6e',
  divider: '#dbe6e6',
  outline: '#7d8c8c',
  accent: '#157575',
  accentTonal: '#dff0ef',
  tabHighlight: '#deecec',
  success: '#137333',
  successTonal: '#e3f3e7',
  warning: '#a14e06',
  warningTonal: '#fcf0dd',
  warningGraphic: '#cc7a00',
  danger: '#c62828',
  dangerTonal: '#fbe9e7',
  onStatus: '#ffffff',
  info: '#1d4ed8',
  infoTonal: '#e6ecfb',
  inverseSurface: '#162222',
  onInverseSurface: '#f0f5f5',
  inverseAccent: '#5fd4cf',
  activeRequestSurface: '#faedd4',
  activeRequestTextSecondary: '#6b5a3c',
  progressFill: '#157575',
  progressTrack: '#e6d3ad',
  mapWater: '#b4dedd',
  mapShallows: '#c9e9e6',
  mapLand: '#faf5e6',
  mapBorder: '#e3dbc2',
  mapLabel: '#3f5050',
};

export type Palette = typeof lightColors;
export type ColorName = keyof Palette;
export type ColorToken = `$${ColorName}`;
export type ColorScheme = 'light' | 'dark';

const darkColors: Palette = {
  ...sharedColors,
  backdrop: 'rgba(0, 0, 0, 0.75)',
  background: '#111818',
  surface: '#1a2323',
  surfaceVariant: '#253030',
  text: '#f0f5f5',
  textSecondary: '#abbaba',
  divider: '#2c3535',
  outline: '#6c7f7f',
  accent: '#5fd4cf',
  accentTonal: '#223838',
  tabHighlight: '#2c5150',
  success: '#4ade80',
  successTonal: '#20392c',
  warning: '#fbbf24',
  warningTonal: '#373320',
  warningGraphic: '#fbbf24',
  danger: '#f87171',
  dangerTonal: '#3a2829',
  onStatus: '#111818',
  info: '#60a5fa',
  infoTonal: '#22333d',
  inverseSurface: '#e5f0f0',
  onInverseSurface: '#162222',
  inverseAccent: '#165a5a',
  activeRequestSurface: '#165a5a',
  activeRequestTextSecondary: '#cfeae8',
  progressFill: '#8fe0d8',
  progressTrack: '#3d7878',
  mapWater: '#12474a',
  mapShallows: '#19585a',
  mapLand: '#2d3837',
  mapBorder: '#435150',
  mapLabel: '#c5d3d3',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightColors, dark: darkColors };

export const tones = {
  neutral: { fill: '$surfaceVariant', foreground: '$textSecondary' },
  accent: { fill: '$surfaceVariant', foreground: '$accent' },
  primary: { fill: '$primary', foreground: '$onPrimary' },
  surface: { fill: '$surface', foreground: '$accent' },
  success: { fill: '$successTonal', foreground: '$success' },
  warning: { fill: '$warningTonal', foreground: '$warning' },
  danger: { fill: '$dangerTonal', foreground: '$danger' },
  info: { fill: '$infoTonal', foreground: '$info' },
} satisfies Record<string, { fill: ColorToken; foreground: ColorToken }>;

export type Tone = keyof typeof tones;

export function resolveColor(palette: Palette, token: ColorToken): string {
  return palette[token.slice(1) as ColorName];
}

/** Appends an alpha channel (0 to 1) to a six-digit hexadecimal colour. */
export function applyAlpha(hexColor: string, alpha: number): string {
  const alphaHex = Math.round(alpha * 255).toString(16);
  return hexColor + alphaHex.padStart(2, '0');
}
