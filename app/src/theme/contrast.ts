/** Colour arithmetic on `#rrggbb`, with contrast as WCAG 2 defines it. */

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
const READABLE_CONTRAST = 4.5;

const MIX_STEPS = 50;

const channelsOf = (color: string): number[] =>
  [1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16));

function luminanceOf(color: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(color).map((channel) => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrastOf(first: string, second: string): number {
  const ratio = (luminanceOf(first) + 0.05) / (luminanceOf(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const colorOf = (channels: number[]): string =>
  `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;

/** `share` runs from 0, which is all `from`, to 1, which is all `to`. */
export function mix(from: string, to: string, share: number): string {
  const target = channelsOf(to);
  return colorOf(
    channelsOf(from).map((channel, index) => channel + ((target[index] ?? 0) - channel) * share),
  );
}

/** The same hue with its strongest channel at `level` or above. Mixing in white would turn it grey. */
export function brightened(color: string, level: number): string {
  const channels = channelsOf(color);
  const scale = Math.max(1, level / Math.max(1, ...channels));
  return colorOf(channels.map((channel) => channel * scale));
}

/** White where it is readable. Every colour that fails with white passes with black. */
export const textColorOn = (ground: string): string =>
  contrastOf(ground, WHITE) >= READABLE_CONTRAST ? WHITE : BLACK;

/** The shade nearest to `color`, on the way to `limit`, that stands out from all the grounds. */
export function readableShade(
  color: string,
  limit: string,
  grounds: string[],
  contrast: number = READABLE_CONTRAST,
): string {
  for (let step = 0; step < MIX_STEPS; step++) {
    const shade = mix(color, limit, step / MIX_STEPS);
    if (grounds.every((ground) => contrastOf(shade, ground) >= contrast)) return shade;
  }
  return limit;
}
