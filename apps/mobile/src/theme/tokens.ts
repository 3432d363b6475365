export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 6,
  md: 8,
  lg: 10,
  /** Between the blocks of a screen. */
  block: 12,
  /** A card's padding. */
  card: 16,
  /** A screen's side margin. */
  page: 20,
  section: 24,
} as const;

export const radii = {
  cell: 8,
  field: 10,
  tile: 14,
  card: 20,
  artwork: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  listRow: 52,
  twoLineRow: 64,
  icon: 20,
  barIcon: 22,
  maxContentWidth: 520,
} as const;

export const opacities = { pressed: 0.72, disabled: 0.42 } as const;

export const durationsMs = { toast: 180, overlayIn: 240, overlayOut: 200 } as const;

/** A weight is chosen by family, because Android does not map `fontWeight` to bundled files. */
export const fontFamilies = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export const textVariants = {
  label: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.medium },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
  detail: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  body: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.regular },
  rowTitle: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.semiBold },
  sectionTitle: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.semiBold },
  sheetTitle: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold },
  screenTitle: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  heroTitle: { fontSize: 34, lineHeight: 40, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
} as const;

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = keyof typeof textVariants;
