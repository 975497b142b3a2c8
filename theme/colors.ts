export type ColorScheme = 'light' | 'dark';

/** The hero, the Scan QR tile and the app icon look the same in both schemes. */
export const BRAND_COLORS = {
  ultramarine: '#1C16B4',
  onUltramarine: '#FFFFFF',
  onUltramarineSecondary: '#D5D7FA',
  keyContact: '#F2C14E',
  keyPlug: '#B9BEE8',
};

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  container: '#F1F2FB',
  containerOnSurface: '#F1F2FB',
  text: '#0C0D1B',
  secondaryText: '#585B72',
  expiredText: '#696C82',
  divider: '#E2E4F2',
  outline: '#85889E',
  accent: '#1C16B4',
  accentContainer: '#E4E3F6',
  brand: '#1C16B4',
  onBrand: '#FFFFFF',
  warning: '#A8420A',
  warningContainer: '#F8EEE8',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#F6E4E3',
  success: '#11733F',
  successContainer: '#E2F1E9',
  scrim: 'rgba(12, 13, 27, 0.6)',
};

export type AppColors = typeof LIGHT_COLORS;
export type ColorToken = keyof AppColors;

const DARK_COLORS: AppColors = {
  background: '#000000',
  surface: '#15162B',
  container: '#15162B',
  containerOnSurface: '#262842',
  text: '#F3F4FF',
  secondaryText: '#A4A7C0',
  expiredText: '#8789A1',
  divider: '#262842',
  outline: '#6E7190',
  accent: '#A9B0FF',
  accentContainer: '#262842',
  brand: '#3730E0',
  onBrand: '#FFFFFF',
  warning: '#FFB380',
  warningContainer: '#2B1C12',
  error: '#FFB4AB',
  onError: '#4A0A05',
  errorContainer: '#3B2433',
  success: '#70DCA0',
  successContainer: '#1C3538',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, AppColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
