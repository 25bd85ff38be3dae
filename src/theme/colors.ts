export const colors = {
  primary: '#0077B6',
  primaryDark: '#023E8A',
  accent: '#00B4D8',
  page: '#F8F9FA',
  card: '#FFFFFF',
  selectedCard: '#F2F8FF',
  control: '#EBEDF2',
  divider: '#E5E5EA',
  inputBorder: '#909090',
  text: '#1F2937',
  textSecondary: '#5F6672',
  textInverse: '#FFFFFF',
  /** Background of the camera and the photo viewer. */
  media: '#000000',
  /** Dims media behind white text and controls. */
  scrim: 'rgba(0, 0, 0, 0.6)',
  /** Decoration and controls drawn over a gradient. */
  highlight: 'rgba(255, 255, 255, 0.12)',
  transparent: 'transparent',
} as const;

/** Status colour pairs. Each foreground has a contrast of at least 4.5 on its background and on white. */
export const tones = {
  info: { foreground: '#0074B1', background: '#E6F3FF' },
  active: { foreground: '#5856D6', background: '#EEEEFC' },
  warning: { foreground: '#A46000', background: '#FFF3E0' },
  success: { foreground: '#217E38', background: '#E8F5E8' },
  danger: { foreground: '#D60B00', background: '#FFE6E6' },
  neutral: { foreground: '#5F6672', background: '#F2F2F7' },
} as const;

export type Tone = keyof typeof tones;

/** Colours that text and icons may take. */
export const foregroundColors = {
  default: colors.text,
  secondary: colors.textSecondary,
  inverse: colors.textInverse,
  primary: colors.primary,
  primaryDark: colors.primaryDark,
  info: tones.info.foreground,
  active: tones.active.foreground,
  warning: tones.warning.foreground,
  success: tones.success.foreground,
  danger: tones.danger.foreground,
  neutral: tones.neutral.foreground,
} as const;

export type ForegroundColor = keyof typeof foregroundColors;

/** Top-to-bottom colour stops. White text is not legible on the first stop of `signIn`. */
export const gradients = {
  header: ['#007C9F', colors.primary, colors.primaryDark],
  signIn: [colors.accent, colors.primary, colors.primaryDark],
  figure: [colors.primary, colors.primaryDark],
} as const;
