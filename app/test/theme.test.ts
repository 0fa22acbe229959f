import { createTheme } from '../src/theme';
import { colorsFor, type ColorName } from '../src/theme/colors';
import { contrastOf } from '../src/theme/contrast';

const LEVELS = ['00', '22', '44', '66', '77', '88', 'aa', 'cc', 'ee', 'ff'];
const BRANDS = LEVELS.flatMap((red) =>
  LEVELS.flatMap((green) => LEVELS.map((blue) => `#${red}${green}${blue}`)),
);

const PAGES: ColorName[] = ['page', 'ground', 'card', 'input', 'composer'];
const GROUNDS_OF: Partial<Record<ColorName, ColorName[]>> = {
  ink: [...PAGES, 'bubble', 'chip', 'brand-tint', 'warning-tint', 'danger-tint', 'success-tint'],
  muted: [...PAGES, 'bubble', 'brand-tint'],
  placeholder: ['input', 'composer'],
  tab: ['page'],
  success: [...PAGES, 'success-tint'],
  warning: [...PAGES, 'warning-tint'],
  danger: [...PAGES, 'danger-tint'],
  white: ['accept', 'destroy', 'night', 'brand-deep'],
  'on-brand': ['brand', 'brand-inset'],
  'brand-ink': [...PAGES, 'bubble', 'brand-tint'],
};

test('contrast agrees with the figures that WCAG gives', () => {
  expect(contrastOf('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrastOf('#ffffff', '#767676')).toBeCloseTo(4.54);
});

test('every colour is a class, and the same classes give the same object', () => {
  const { tw, colors } = createTheme('dark', '#0B3D5C');
  for (const [name, color] of Object.entries(colors)) expect(tw`text-${name}`).toEqual({ color });
  expect(tw`h-[${52}px] ${''} pointer-events-none`).toEqual({ height: 52, pointerEvents: 'none' });
  expect(tw`p-2 ${'bg-page'}`).toBe(tw`p-2 bg-page`);
});

test('a navy brand stays blue as ink on a dark page', () => {
  expect(colorsFor('dark', '#0B3D5C')['brand-ink']).toMatch(/^#[1-4].[89].[cd].$/);
});

test.each(['light', 'dark'] as const)(
  '%s text keeps 4.5:1 whatever colour the admin picks',
  (scheme) => {
    const unreadable = BRANDS.flatMap((brand) => {
      const colors = colorsFor(scheme, brand);
      return Object.entries(GROUNDS_OF).flatMap(([text, grounds]) =>
        grounds
          .filter((ground) => contrastOf(colors[text as ColorName], colors[ground]) < 4.5)
          .map((ground) => `${text} on ${ground} with ${brand}`),
      );
    });
    expect(unreadable).toEqual([]);
  },
);
