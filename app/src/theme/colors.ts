/** Every colour in the app. LOOK.md says where each one goes. */
import { BLACK, WHITE, brightened, mix, readableShade, textColorOn } from './contrast';

export type Scheme = 'light' | 'dark';

const FIXED = {
  white: WHITE,
  black: BLACK,
  /** Fills that carry white text or icons in both schemes. */
  accept: '#15803D',
  destroy: '#DC2626',
  toast: '#1C1C1EEB',
  scrim: '#0000008C',
  night: '#181826',
};

const LIGHT = {
  page: '#FFFFFF',
  ground: '#F8F8F8',
  card: '#FFFFFF',
  composer: '#F8FAFC',
  input: '#F8F8F8',
  chip: '#E2E5EA',
  divider: '#E5E5EA',
  outline: '#8A94A6',
  bubble: '#EAEEF3',
  ink: '#10182B',
  muted: '#4A5568',
  placeholder: '#667085',
  tab: '#3D3B3B',
  success: '#15733A',
  danger: '#C21F1F',
  warning: '#8A4B00',
  'success-tint': '#E4F6EA',
  'danger-tint': '#FDECEC',
  'warning-tint': '#FFF3DC',
};

const DARK: typeof LIGHT = {
  page: '#0A0A0A',
  ground: '#000000',
  card: '#111111',
  composer: '#111111',
  input: '#1A1A1A',
  chip: '#26262A',
  divider: '#1E1E1E',
  outline: '#636366',
  bubble: '#1C1C1E',
  ink: '#FFFFFF',
  muted: '#A1A1A6',
  placeholder: '#8E8E93',
  tab: '#888888',
  success: '#22C55E',
  danger: '#F87171',
  warning: '#FBBF24',
  'success-tint': '#0C2415',
  'danger-tint': '#2C1212',
  'warning-tint': '#2A2008',
};

/** Leaves room for white text on the translucent white discs of the call screens. */
const DEEP_CONTRAST = 8;
/** A darker brand is raised to this on a dark page, or its links would look disabled. */
const DARK_SCHEME_LEVEL = 204;

type BrandRole = 'brand' | 'on-brand' | 'brand-ink' | 'brand-tint' | 'brand-deep' | 'brand-inset';
export type ColorName = keyof typeof FIXED | keyof typeof LIGHT | BrandRole;
export type Colors = Record<ColorName, string>;

export function colorsFor(scheme: Scheme, brand: string): Colors {
  const dark = scheme === 'dark';
  const neutrals = dark ? DARK : LIGHT;
  const lit = dark ? brightened(brand, DARK_SCHEME_LEVEL) : brand;
  const tint = mix(neutrals.page, lit, dark ? 0.18 : 0.1);
  const onBrand = textColorOn(brand);
  return {
    ...FIXED,
    ...neutrals,
    brand,
    'on-brand': onBrand,
    'brand-ink': readableShade(lit, dark ? WHITE : BLACK, [tint, neutrals.bubble]),
    'brand-tint': tint,
    'brand-deep': readableShade(brand, BLACK, [WHITE], DEEP_CONTRAST),
    // Shifted away from the text's colour, so a panel inside a brand surface only gains contrast.
    'brand-inset': mix(brand, onBrand === WHITE ? BLACK : WHITE, 0.16),
  };
}
