import type { TextStyle } from 'react-native';

export const typography = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 36, lineHeight: 44, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  count: { fontSize: 24, lineHeight: 30, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  callout: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Upper bounds on the system text scale: `fixed` for headers and large figures, else `content`. */
export const maxFontScale = { content: 2, fixed: 1.3 } as const;
