import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  headline: { fontSize: 36, lineHeight: 42, fontWeight: '700', letterSpacing: -0.6 },
  code: {
    fontSize: 30,
    lineHeight: 36,
    fontWeight: '500',
    letterSpacing: 1,
    fontVariant: ['tabular-nums'],
  },
  value: { fontSize: 24, lineHeight: 32 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 24 },
  button: { fontSize: 16, lineHeight: 24, fontWeight: '500' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
