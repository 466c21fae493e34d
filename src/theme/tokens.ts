/** The only source of colors, spacing and type. Every foreground has 4.5:1 contrast on its tint. */
export const tones = {
  brand: { foreground: '#B93510', tint: '#FFEDE6' },
  navy: { foreground: '#12305A', tint: '#E6EBF3' },
  blue: { foreground: '#1B5FC1', tint: '#E4EEFC' },
  green: { foreground: '#0B7560', tint: '#E0F5EF' },
  amber: { foreground: '#8A5A00', tint: '#FFF3D6' },
  violet: { foreground: '#6B3FC4', tint: '#EFE9FC' },
  red: { foreground: '#C21F3A', tint: '#FDE7EA' },
  neutral: { foreground: '#5F6B7C', tint: '#F3F4F7' },
  /** For content on the navy card. */
  inverse: { foreground: '#FFFFFF', tint: '#3A5276' },
} as const;

export type Tone = keyof typeof tones;

export const palette = {
  page: '#F3F4F7',
  card: '#FFFFFF',
  text: '#1C2636',
  muted: '#5F6B7C',
  inverse: '#FFFFFF',
  inverseMuted: '#D3DCEA',
  brandFill: '#CF3F17',
  brand: tones.brand.foreground,
  navy: tones.navy.foreground,
  blue: tones.blue.foreground,
  green: tones.green.foreground,
  amber: tones.amber.foreground,
  violet: tones.violet.foreground,
  red: tones.red.foreground,
  highlight: '#FFB066',
  star: '#F2A516',
  line: '#E8EAF0',
  track: '#C9D2E2',
  pendingBubble: '#586C8B',
  scrim: 'rgba(12, 24, 44, 0.6)',
  overlayControl: 'rgba(64, 76, 96, 0.8)',
  glass: 'rgba(255, 255, 255, 0.92)',
  viewer: '#0B111B',
} as const;

export type ColorName = keyof typeof palette;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radii = { tile: 14, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  screenMargin: 20,
  tabBar: 68,
  /** The space that a list leaves at its end for the tab bar and a floating button. */
  listClearance: 156,
} as const;

export const floatingShadow = { boxShadow: '0 6px 20px rgba(18, 48, 90, 0.16)' } as const;

/** A custom font has one family for each weight. */
export const fonts = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const textStyles = {
  figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  post: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  smallLabel: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
} as const;

export type TextVariant = keyof typeof textStyles;
