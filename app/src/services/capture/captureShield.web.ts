/** A page cannot block capture. It marks what it shows, prints blank and notices capture keys. */
import { Emitter } from '@bulkhead/client/observable';
import type { CaptureShield } from './shieldTypes';

/** Mid grey shows on light and dark alike, and leaves text its contrast. */
const INK = 'rgba(128, 128, 128, 0.13)';
const ROW_HEIGHT = 110;
const GAP = 70;
const TILT = -Math.PI / 8;

const captures = new Emitter();
const canvas = Object.assign(document.createElement('canvas'), {
  id: 'watermark',
  ariaHidden: 'true',
});
const rules = new CSSStyleSheet();
rules.replaceSync(`
  #watermark { position: fixed; inset: 0; width: 100%; height: 100%; z-index: 2147483647; pointer-events: none }
  @media print { body { display: none !important } }
`);
let watermark: string | null = null;

function drawWatermark(): void {
  const pen = canvas.getContext('2d');
  if (watermark === null || !pen) return;
  canvas.width = innerWidth * devicePixelRatio;
  canvas.height = innerHeight * devicePixelRatio;
  pen.scale(devicePixelRatio, devicePixelRatio);
  pen.rotate(TILT);
  pen.font = '600 14px system-ui, sans-serif';
  pen.fillStyle = INK;
  const step = pen.measureText(watermark).width + GAP;
  const reach = innerWidth + innerHeight;
  for (let row = 0; row * ROW_HEIGHT < reach; row++) {
    for (let x = -innerHeight - (row % 2) * (step / 2); x < reach; x += step) {
      pen.fillText(watermark, x, row * ROW_HEIGHT);
    }
  }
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

addEventListener('resize', drawWatermark);
addEventListener('keydown', noticeKey, { capture: true });
addEventListener('keyup', noticeKey, { capture: true });

export const captureShield: CaptureShield = {
  apply(settings) {
    watermark = settings.block ? settings.watermark : null;
    const others = document.adoptedStyleSheets.filter((sheet) => sheet !== rules);
    document.adoptedStyleSheets = settings.block ? [...others, rules] : others;
    if (settings.block) document.body.append(canvas);
    else canvas.remove();
    drawWatermark();
  },
  onCapture: captures.subscribe,
};
