export const lightColors = {
  background: '#F3F3EF',
  surface: '#FFFFFF',
  /** The track of a segmented control. */
  containerLow: '#EBEBE4',
  /** Secondary buttons and missing artwork. */
  containerHigh: '#E0E0D6',
  /** Cells and discs inside a card, where `containerLow` is too faint in the dark theme. */
  containerOnSurface: '#EBEBE4',
  accentContainer: '#E0F1E5',
  warningContainer: '#FBEFD5',
  errorContainer: '#FBE9E7',
  /** Decorative only: too faint to be the sole sign of a control or a state. */
  divider: '#E3E3D9',

  textPrimary: '#161A16',
  textSecondary: '#4E544D',
  textTertiary: '#5E635D',
  accent: '#0B6E3B',
  warning: '#845200',
  error: '#B3261E',

  /** Slider fills and selection rings. Not for text. */
  accentStroke: '#128A3F',
  /** The main button. Not for text. */
  accentFill: '#0D7A42',
  onAccentFill: '#FFFFFF',
  /** Slider tracks, field outlines and empty slots. Not for text. */
  outline: '#797F77',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0B0F0D',
  surface: '#121815',
  containerLow: '#19211D',
  containerHigh: '#222C27',
  containerOnSurface: '#222C27',
  accentContainer: '#12291D',
  warningContainer: '#2E2510',
  errorContainer: '#331917',
  divider: '#26312C',

  textPrimary: '#F1F5F2',
  textSecondary: '#A7B3AE',
  textTertiary: '#8C978F',
  accent: '#6FE7AC',
  warning: '#F5C462',
  error: '#FF8F85',

  accentStroke: '#17A34A',
  accentFill: '#0F8548',
  onAccentFill: '#FFFFFF',
  outline: '#6C7972',
  scrim: 'rgba(0, 0, 0, 0.45)',
};
