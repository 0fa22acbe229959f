import { StyleSheet } from 'react-native';
import { create } from 'twrnc';
import { colorsFor, type Colors, type Scheme } from './colors';
import { registeredTailwind, type Tailwind } from './styles';

export type { ColorName, Colors, Scheme } from './colors';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  /** Knows every colour by name: `bg-page`, `text-muted`, `border-divider`. */
  tw: Tailwind;
}

export const TYPE = StyleSheet.create({
  display: { fontSize: 26, lineHeight: 32, fontWeight: '800' },
  headline: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  name: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  message: { fontSize: 14.5, lineHeight: 20 },
  body: { fontSize: 14, lineHeight: 20 },
  detail: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  hint: { fontSize: 12, lineHeight: 16 },
  stamp: { fontSize: 11, lineHeight: 14 },
});

export const PRESSED_OPACITY = 0.7;
/** From this window width the tabs become a rail and Chats has two panes. */
export const WIDE_WINDOW = 880;

export function createTheme(scheme: Scheme, brand: string): Theme {
  const colors = colorsFor(scheme, brand);
  const maxWidth = { form: '440px', sheet: '480px', column: '680px', thread: '900px' };
  const tw = registeredTailwind(create({ theme: { colors, extend: { maxWidth } } }));
  return { scheme, colors, tw };
}
