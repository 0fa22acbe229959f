import {
  startTransition,
  useEffect,
  useEffectEvent,
  useReducer,
  useRef,
  useState,
  type RefCallback,
  type RefObject,
} from 'react';
import { RowWindow, type Rows, type Span } from './rowWindow';

/** How far beyond the view rows are drawn. The first paint has none, and each frame adds a step. */
const MARGIN = 900;
const MARGIN_STEP = 150;
/** This much of the margin is used up before more is drawn, so that a few rows share a layout. */
const SLACK = 250;
/** No item has this key. */
export const HEADER_KEY = '';

type Measure = RefCallback<Element>;

/** An element with a `data-row` key is a row, and the other one is the view. */
function measurer(view: RowWindow, changes: EventTarget): Measure {
  const observer = new ResizeObserver((entries) => {
    for (const { target, contentRect } of entries) {
      // Everything on a covered screen has no size.
      if (contentRect.width === 0) continue;
      const key = target.getAttribute('data-row');
      if (key === null) view.viewHeight = contentRect.height;
      else view.heights.set(key, contentRect.height);
    }
    changes.dispatchEvent(new Event('resize'));
  });
  return (element) => {
    if (!element) return;
    observer.observe(element);
    return () => observer.unobserve(element);
  };
}

function useGrowingMargin(started: boolean): number {
  const [margin, setMargin] = useState(0);
  useEffect(() => {
    if (!started || margin >= MARGIN) return;
    const frame = requestAnimationFrame(() =>
      startTransition(() => setMargin(margin + MARGIN_STEP)),
    );
    return () => cancelAnimationFrame(frame);
  }, [started, margin]);
  return margin;
}

interface Windowed extends Span {
  view: RowWindow;
  /** The last row is within two margins of the view. */
  nearEnd: boolean;
  /** The `ref` of every row. */
  measure: Measure;
}

/** Follows a scrolling element, and says which of its rows to draw. */
export function useRowWindow<Item>(
  scroller: RefObject<Element | null>,
  rows: Rows<Item>,
  onScroll: ((offset: number) => void) | undefined,
): Windowed {
  const [view] = useState(() => new RowWindow(innerHeight));
  const [sizes] = useState(() => new EventTarget());
  const [measure] = useState(() => measurer(view, sizes));
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const margin = useGrowingMargin(rows.items.length > 0);
  const { first, end } = view.spanOf(rows, margin);

  const drawingAhead = useRef(false);
  useEffect(() => void (drawingAhead.current = false));
  const lacksRowsWithin = (distance: number): boolean => {
    const needed = view.spanOf(rows, distance);
    return needed.first < first || needed.end > end;
  };
  const drawWhatIsMissing = useEffectEvent(() => {
    if (lacksRowsWithin(0)) return redraw();
    if (drawingAhead.current || !lacksRowsWithin(Math.max(0, margin - SLACK))) return;
    drawingAhead.current = true;
    // In slices between frames, since nobody is looking at these rows yet.
    startTransition(redraw);
  });
  const followScroll = useEffectEvent(({ scrollTop }: Element) => {
    // An inverted list counts downwards from zero.
    const offset = Math.abs(scrollTop);
    view.offset = offset - (view.heights.get(HEADER_KEY) ?? 0);
    onScroll?.(offset);
    drawWhatIsMissing();
  });

  useEffect(() => {
    const element = scroller.current;
    if (!element) return;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: true };
    element.addEventListener('scroll', () => followScroll(element), options);
    sizes.addEventListener('resize', () => drawWhatIsMissing(), options);
    const stopMeasuring = measure(element);
    return () => {
      listening.abort();
      stopMeasuring?.();
    };
  }, [scroller, sizes, measure]);

  const nearEnd = view.spanOf(rows, 2 * margin).end === rows.items.length;
  return { first, end, view, nearEnd, measure };
}
