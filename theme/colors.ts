export type Tone = 'violet' | 'blue' | 'green' | 'amber' | 'red' | 'grey';

interface ToneColors {
  accent: string;
  fill: string;
  text: string;
}

const sharedColors = {
  primary: '#2563EB',
  primaryDark: '#1E40AF',
  danger: '#DC2626',
  onPrimary: '#FFFFFF',
  signatureBackground: '#FFFFFF',
  signatureStroke: '#111827',
  signatureCaption: '#6B7280',
  signatureBaseline: '#D1D5DB',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

const lightColors = {
  ...sharedColors,
  page: '#F9FAFB',
  card: '#FFFFFF',
  muted: '#F3F4F6',
  border: '#E5E7EB',
  inputBorder: '#6B7280',
  text: '#111827',
  body: '#4B5563',
  secondary: '#6B7280',
  link: '#2563EB',
  error: '#B91C1C',
};

export type ColorRole = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
  tones: Record<Tone, ToneColors>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    violet: { accent: '#8B5CF6', fill: '#EDE9FE', text: '#6D28D9' },
    blue: { accent: '#3B82F6', fill: '#DBEAFE', text: '#1D4ED8' },
    green: { accent: '#10B981', fill: '#D1FAE5', text: '#047857' },
    amber: { accent: '#F59E0B', fill: '#FEF3C7', text: '#92400E' },
    red: { accent: '#EF4444', fill: '#FEE2E2', text: '#B91C1C' },
    grey: { accent: '#9CA3AF', fill: '#F3F4F6', text: '#4B5563' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...sharedColors,
    page: '#111827',
    card: '#1F2937',
    muted: '#374151',
    border: '#374151',
    inputBorder: '#6B7280',
    text: '#F9FAFB',
    body: '#D1D5DB',
    secondary: '#9CA3AF',
    link: '#60A5FA',
    error: '#F87171',
  },
  tones: {
    violet: { accent: '#8B5CF6', fill: '#4C1D95', text: '#DDD6FE' },
    blue: { accent: '#3B82F6', fill: '#1E3A8A', text: '#BFDBFE' },
    green: { accent: '#10B981', fill: '#064E3B', text: '#6EE7B7' },
    amber: { accent: '#F59E0B', fill: '#78350F', text: '#FCD34D' },
    red: { accent: '#EF4444', fill: '#7F1D1D', text: '#FECACA' },
    grey: { accent: '#9CA3AF', fill: '#374151', text: '#D1D5DB' },
  },
};
