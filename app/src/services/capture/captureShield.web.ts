/** A page cannot block capture. It marks what it shows, prints blank and notices capture keys. */
import { Emitter } from '@bulkhead/client/observable';
import type { CaptureShield } from './shieldTypes';

/** Mid grey shows on light and dark alike, and leaves text its contrast. */
const INK = 'rgba(128, 128, 128, 0.13)';
const ROW_HEIGHT = 110;
const LETTER_WIDTH = 10;
const GAP = 70;
const TILT_DEGREES = -22.5;
const FONT = '600 14px system-ui, sans-serif';

const captures = new Emitter();
/** A picture, because a browser may hand a canvas to the screen again on every frame. */
const picture = Object.assign(new Image(), { id: 'watermark', alt: '' });
const rules = new CSSStyleSheet();
rules.replaceSync(`
  #watermark {
    position: fixed; inset: 0; width: 100%; height: 100%; z-index: 2147483647;
    pointer-events: none; user-select: none; will-change: transform
  }
  @media print { body { display: none !important } }
`);
let watermark: string | null = null;

/** Tilted rows of the text, laid like bricks. */
function drawWatermark(text: string): string {
  const width = text.length * LETTER_WIDTH;
  const step = width + GAP;
  const escaped = new XMLSerializer().serializeToString(new Text(text));
  const brick = (x: number, row: number): string =>
    `<text x="${x}" y="${(row + 0.5) * ROW_HEIGHT}" textLength="${width}">${escaped}</text>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg">
    <pattern id="bricks" width="${step}" height="${2 * ROW_HEIGHT}" patternUnits="userSpaceOnUse"
      patternTransform="rotate(${TILT_DEGREES})" fill="${INK}" style="font: ${FONT}">
      ${brick(0, 0)}${brick(-step / 2, 1)}${brick(step / 2, 1)}
    </pattern>
    <rect width="100%" height="100%" fill="url(#bricks)"/>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** The shortcuts of macOS and Windows, for the times that the system lets a page see them. */
const CAPTURE_SHORTCUTS = new Set(['Digit3', 'Digit4', 'Digit5', 'KeyS']);

function noticeKey({ type, key, code, metaKey, shiftKey, repeat }: KeyboardEvent): void {
  // Windows sends only the release of Print Screen.
  const captured =
    type === 'keyup'
      ? key === 'PrintScreen'
      : metaKey && shiftKey && !repeat && CAPTURE_SHORTCUTS.has(code);
  if (captured && watermark !== null) captures.emit();
}

addEventListener('keydown', noticeKey, { capture: true });
addEventListener('keyup', noticeKey, { capture: true });

export const captureShield: CaptureShield = {
  apply(settings) {
    watermark = settings.block ? settings.watermark : null;
    const others = document.adoptedStyleSheets.filter((sheet) => sheet !== rules);
    document.adoptedStyleSheets = settings.block ? [...others, rules] : others;
    if (!settings.block) return picture.remove();
    picture.src = drawWatermark(settings.watermark);
    document.body.append(picture);
  },
  onCapture: captures.subscribe,
};
