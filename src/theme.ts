import { Platform, StyleSheet } from 'react-native';

const light = {
  page: '#FFFFFF',
  card: '#F7F9FC',
  groupedPage: '#F2F2F7',
  group: '#FFFFFF',
  sheet: '#FFFFFF',
  well: '#E9EDF3',
  line: '#E2E6EC',
  outline: '#878E9B',
  scrim: 'rgba(0, 0, 0, 0.45)',
  text: '#111827',
  muted: '#606775',
  mutedTint: '#EEF1F5',
  primary: '#0069B4',
  primaryTint: '#E6F0F8',
  good: '#047857',
  goodTint: '#E3F7EF',
  caution: '#92400E',
  cautionTint: '#FEF3DC',
  danger: '#B91C1C',
  dangerTint: '#FDECEC',
  primaryFill: '#0069B4',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF'
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#000000',
  card: '#1C1C1E',
  groupedPage: '#000000',
  group: '#1C1C1E',
  sheet: '#101012',
  well: '#2C2C2E',
  line: '#333336',
  outline: '#6B7280',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#F9FAFB',
  muted: '#9CA3AF',
  mutedTint: '#27272A',
  primary: '#3B82F6',
  primaryTint: '#0C1A33',
  good: '#10B981',
  goodTint: '#08261C',
  caution: '#F59E0B',
  cautionTint: '#2E2008',
  danger: '#F87171',
  dangerTint: '#331313',
  primaryFill: '#2563EB',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF'
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** A colour for words and icons that has a matching `…Tint` to stand on. */
export type Tone = 'primary' | 'good' | 'caution' | 'danger' | 'muted';
export type Ink = Tone | 'text' | 'onFill';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { row: 12, card: 20, sheet: 32 } as const;

export const TOUCH_TARGET = 44;
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

const fontFamily = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const typography = StyleSheet.create({
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  code: { fontFamily, fontSize: 13, lineHeight: 19 },
  codeStrong: { fontFamily, fontSize: 16, lineHeight: 22, fontWeight: '600' }
});
