export type ColorScheme = 'light' | 'dark';

/** Colours on a gradient, which is the same in both schemes. */
const gradientColors = {
  onGradient: '#FFFFFF',
  onGradientSecondary: '#DCEEE5',
  onGradientGold: '#F5E6B3',
  onGradientFaint: 'rgba(255, 255, 255, 0.14)',
  gold: '#D8BA61',
  onGold: '#0F211D',
};

const lightColors = {
  ...gradientColors,
  background: '#F7F3E9',
  surface: '#FFFDF8',
  border: '#E7E6DB',
  /** The outline of an unselected control. */
  outline: '#788780',
  text: '#1B2A25',
  textSecondary: '#586760',
  textArabic: '#1D3A33',
  primary: '#2E6F59',
  onPrimary: '#FFFFFF',
  primaryTint: '#E4F0E9',
  primaryFaint: '#A9CBBA',
  /** Gold for small marks, which need more contrast than a fill. */
  goldMark: '#A67F1E',
  goldText: '#7A5F2A',
  goldTint: '#F8F0D5',
  danger: '#A13A2E',
  dangerTint: '#F9E7E2',
  inverseSurface: '#1D3A33',
  onInverseSurface: '#F7F3E9',
  scrim: 'rgba(8, 18, 15, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...gradientColors,
  background: '#0C1714',
  surface: '#15231F',
  border: '#24352F',
  outline: '#73887E',
  text: '#EEF1EA',
  textSecondary: '#9DB0A7',
  textArabic: '#F2ECDB',
  primary: '#8BC4AB',
  onPrimary: '#0F211D',
  primaryTint: '#1D3A33',
  primaryFaint: '#416858',
  goldMark: '#D8BA61',
  goldText: '#E5C76A',
  goldTint: '#332C16',
  danger: '#F0A79B',
  dangerTint: '#3A1F1A',
  inverseSurface: '#F2ECDB',
  onInverseSurface: '#1B2A25',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

export const gradients = {
  day: ['#2E6F59', '#1D3A33'],
  night: ['#21463C', '#14233A'],
  welcome: ['#2E6F59', '#0F211D'],
  qibla: ['#18302A', '#07100E'],
  gold: ['#EBD68F', '#CDA947'],
} as const;

export type GradientName = keyof typeof gradients;
