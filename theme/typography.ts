import type { TextStyle } from 'react-native';

/** Headlines stop growing at this size, as they do in the system's own non-linear scaling. */
export const MAX_SCALED_FONT_SIZE = 40;

export const typography = {
  duration: {
    fontSize: 36,
    lineHeight: 44,
    fontWeight: '700',
    letterSpacing: -0.8,
    fontVariant: ['tabular-nums'],
  },
  tabTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  jobTitle: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  header: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  cardTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MAX_HEADLINE_LENGTH = 36;

/** At headline size, a long name would fill a small screen. */
export function getHeadlineVariant(text: string, preferredVariant: TextVariant): TextVariant {
  return text.length > MAX_HEADLINE_LENGTH ? 'cardTitle' : preferredVariant;
}
