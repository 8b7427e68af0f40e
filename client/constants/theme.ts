import type { ViewStyle } from 'react-native';
import type { FontFamily } from './fonts.ts';

const LIGHT_COLOURS = {
  canvas: '#F8FAFC',
  card: '#FFFFFF',
  well: '#F1F5F9',
  hairline: '#E2E8F0',
  outline: '#7C8BA1',
  ink: '#0F172A',
  inkSoft: '#5B6B82',
  brand: '#22C55E',
  onBrand: '#0F172A',
  action: '#15803D',
  onAction: '#FFFFFF',
  actionWash: '#E3F8EB',
  info: '#1D4ED8',
  infoWash: '#E6EFFE',
  caution: '#B45309',
  cautionWash: '#FEF3E0',
  danger: '#B91C1C',
  dangerWash: '#FDE8E8',
  viewfinder: '#000000',
  scrim: '#00000099',
  onScrim: '#FFFFFF',
};

export type Colours = typeof LIGHT_COLOURS;
export type ColourName = keyof Colours;
/** A colour that has a wash to stand on. */
export type Hue = 'action' | 'info' | 'caution' | 'danger';

export type Theme = {
  dark: boolean;
  colours: Colours;
  shadows: Partial<Record<'card' | 'button' | 'hero' | 'sheet' | 'marker', string>>;
};

export const LIGHT_THEME: Theme = {
  dark: false,
  colours: LIGHT_COLOURS,
  shadows: {
    card: '0 2px 10px rgba(0, 0, 0, 0.05)',
    button: '0 8px 16px rgba(34, 197, 94, 0.2)',
    hero: '0 10px 20px rgba(34, 197, 94, 0.2)',
    sheet: '0 10px 20px rgba(0, 0, 0, 0.1)',
    marker: '0 2px 4px rgba(0, 0, 0, 0.25)',
  },
};

export const DARK_THEME: Theme = {
  dark: true,
  colours: {
    ...LIGHT_COLOURS,
    canvas: '#0F172A',
    card: '#1E293B',
    well: '#273449',
    hairline: '#334155',
    ink: '#F1F5F9',
    inkSoft: '#94A3B8',
    action: '#22C55E',
    onAction: '#0F172A',
    actionWash: '#1E3C3F',
    info: '#60A5FA',
    infoWash: '#223452',
    caution: '#F59E0B',
    cautionWash: '#393835',
    danger: '#F87171',
    dangerWash: '#382C3C',
  },
  shadows: {},
};

export const RADIUS = { badge: 8, tile: 12, field: 16, card: 20, hero: 24, panel: 40 };

export const GUTTER = 20;
export const MIN_TARGET = 48;
export const MAX_PAGE_WIDTH = 640;

export const TYPE = {
  display: { fontFamily: 'Inter_800ExtraBold', fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  headline: { fontFamily: 'Inter_800ExtraBold', fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: 'Inter_800ExtraBold', fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  section: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  row: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24, letterSpacing: -0.1 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  note: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  badge: { fontFamily: 'Inter_700Bold', fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} satisfies Record<
  string,
  { fontFamily: FontFamily; fontSize: number; lineHeight: number; letterSpacing: number }
>;

export type TypeVariant = keyof typeof TYPE;

export function cardSurface({ colours, shadows }: Theme): ViewStyle {
  return {
    backgroundColor: colours.card,
    borderColor: colours.hairline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: shadows.card,
  };
}
