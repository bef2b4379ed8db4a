export const colors = {
  background: '#141027',
  surface: '#211A3D',
  surfaceRaised: '#2D2552',
  border: '#3A3166',
  text: '#F7F3FF',
  textMuted: '#B9B0DA',
  textOnAccent: '#1B1233',
  white: '#FFFFFF',
  primary: '#FF8566',
  secondary: '#A99DFF',
  success: '#4FDB95',
  warning: '#FFC53D',
  info: '#5CBEFF',
  highlight: '#FF7DB5',
  error: '#FF8080',
  /** Translucent fills for controls on a gradient. */
  glassLight: 'rgba(255, 255, 255, 0.18)',
  glassDark: 'rgba(20, 8, 40, 0.3)',
  backdrop: 'rgba(8, 5, 18, 0.72)',
  transparent: 'transparent',
} as const;

/** The hard bottom edge of a button, by tone. */
export const edgeColors = {
  primary: '#C2502F',
  secondary: '#6A5BD6',
  success: '#249B60',
  warning: '#C98F0A',
  error: '#C24747',
  neutral: '#0C0919',
  light: '#C9BFF0',
} as const;

export type Gradient = readonly [string, string, ...string[]];

/** White text has a contrast of at least 4.5:1 on every stop, except in `coach`. */
export const gradients = {
  header: ['#4433C4', '#7A2FD0', '#C2357F'],
  blue: ['#0F62C4', '#1478C8'],
  violet: ['#5B3FD9', '#8347DB'],
  orange: ['#B8480F', '#C2560C'],
  green: ['#0B7A4E', '#12855A'],
  slate: ['#4F4A7D', '#6B659F'],
  coach: ['#FFA56E', '#FF6B8B'],
} as const satisfies Record<string, Gradient>;

export const genreGradients = {
  Adventure: gradients.blue,
  RPG: gradients.violet,
  Tycoon: gradients.orange,
  Simulator: gradients.green,
  Other: gradients.slate,
} as const;

export const genreColors = {
  Adventure: colors.info,
  RPG: colors.secondary,
  Tycoon: colors.primary,
  Simulator: colors.success,
  Other: colors.textMuted,
} as const;

export const tierColors = {
  Bronze: '#E8A977',
  Silver: '#CBD5E8',
  Gold: '#FFC53D',
  Platinum: '#8FF0F0',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 12, md: 18, lg: 24, xl: 30, pill: 999 } as const;

export const BORDER_WIDTH = 2;
export const MIN_TOUCH_SIZE = 48;

/** Appends an alpha channel to `hexColor`, which must have the form `#RRGGBB`. */
export function applyAlpha(hexColor: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return `${hexColor}${alphaByte.toString(16).padStart(2, '0')}`;
}

/** Returns the faint fill that goes behind text or art of `hexColor`. */
export function getTintColor(hexColor: string): string {
  return applyAlpha(hexColor, 0.15);
}
