const light = {
  brand: '#152D5E',
  onBrand: '#FFFFFF',
  brandTint: '#E8ECF5',
  page: '#F8FAFC',
  card: '#FFFFFF',
  /** A surface that sits above a card or track, such as the thumb of a segmented control. */
  raised: '#FFFFFF',
  text: '#111827',
  muted: '#5A6A80',
  border: '#E5E7EB',
  borderStrong: '#8793A5',
  fill: '#F3F4F6',
  link: '#2563EB',
  linkTint: '#EFF6FF',
  money: '#15803D',
  moneyTint: '#DCFCE7',
  /** For shapes and icons. Words take `dangerText`. */
  danger: '#EF4444',
  dangerText: '#B91C1C',
  dangerTint: '#FEE2E2',
  dangerSolid: '#DC2626',
  star: '#F59E0B',
  warningText: '#92400E',
  warningTint: '#FEF3C7',
  /** Text on toasts, gradients and solid red, which are dark in both schemes. */
  onDark: '#FFFFFF',
  toast: '#111827',
  gradientStart: '#1E3A8A',
  gradientEnd: '#3B82F6',
  scrim: 'rgba(2, 6, 23, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.08)',
  glow: 'rgba(21, 45, 94, 0.3)',
  shimmer: 'rgba(255, 255, 255, 0.55)',
  mapLand: '#F3F5EF',
  mapWater: '#D9E8F7',
  mapBorder: '#CBD3CC',
  clear: 'transparent',
};

type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  brand: '#93C5FD',
  onBrand: '#152D5E',
  brandTint: '#1F3150',
  page: '#0B1320',
  card: '#1A2438',
  raised: '#36445E',
  text: '#FFFFFF',
  muted: '#9DABBF',
  border: '#2E3B52',
  borderStrong: '#66758E',
  fill: '#273145',
  link: '#93C5FD',
  linkTint: '#1B2E4D',
  money: '#4ADE80',
  moneyTint: '#15352C',
  dangerText: '#FCA5A5',
  dangerTint: '#3F1F29',
  warningText: '#FCD34D',
  warningTint: '#3A2F1B',
  toast: '#334155',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  glow: 'rgba(147, 197, 253, 0.25)',
  shimmer: 'rgba(26, 36, 56, 0.55)',
  mapLand: '#1E2A3F',
  mapWater: '#101B2D',
  mapBorder: '#36445E',
};

export const palettes = {light, dark};

/** Each tone is a text colour and the tint that it can be read on. */
export const tones = {
  neutral: {ink: 'muted', tint: 'fill'},
  brand: {ink: 'brand', tint: 'brandTint'},
  info: {ink: 'link', tint: 'linkTint'},
  success: {ink: 'money', tint: 'moneyTint'},
  warning: {ink: 'warningText', tint: 'warningTint'},
  danger: {ink: 'dangerText', tint: 'dangerTint'},
} as const satisfies Record<string, {ink: ColorName; tint: ColorName}>;

export type Tone = keyof typeof tones;
