/**
 * Draws only the rows near the view. React Native's FlatList, in a browser, forces a layout to
 * measure each row, draws every cell again for each new one, and inverts by flipping them all.
 */
import {
  createElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useReducer,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { RowWindow } from './rowWindow';
import type { RowListProps } from './types';
import './rowList.css';

/** How far beyond the view rows are drawn. The first paint has none, and each frame adds a step. */
const MARGIN = 1000;
const MARGIN_STEP = 125;
/** This much of the margin is used up before more is drawn, so that rows share a layout. */
const SLACK = 125;
/** No row has this key. */
const HEADER = '';

export function RowList<Item>({ ref, ...props }: RowListProps<Item>): ReactElement {
  const { items, keyOf, renderItem, onEndReached } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const [view] = useState(() => new RowWindow(innerHeight));
  const [margin, setMargin] = useState(0);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const { first, end } = view.spanOf(props, margin);

  const drawWhatIsMissing = useEffectEvent(() => {
    const needed = view.spanOf(props, Math.max(0, margin - SLACK));
    if (needed.first < first || needed.end > end) redraw();
  });
  const followScroll = useEffectEvent(({ scrollTop }: Element) => {
    const offset = Math.abs(scrollTop);
    view.offset = offset - (view.heights.get(HEADER) ?? 0);
    props.onScroll?.(offset);
    drawWhatIsMissing();
  });

  const [{ sizes, measure }] = useState(() => {
    const sizes = new EventTarget();
    const observer = new ResizeObserver((entries) => {
      for (const { target, contentRect } of entries) {
        // Everything on a covered screen has no size.
        if (contentRect.width === 0) continue;
        const key = target.getAttribute('data-row');
        if (key === null) view.viewHeight = contentRect.height;
        else view.heights.set(key, contentRect.height);
      }
      sizes.dispatchEvent(new Event('change'));
    });
    const measure = (element: Element | null): (() => void) | undefined => {
      if (!element) return undefined;
      observer.observe(element);
      return () => observer.unobserve(element);
    };
    return { sizes, measure };
  });

  useEffect(() => {
    const element = scroller.current;
    if (!element) return;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: true };
    element.addEventListener('scroll', () => followScroll(element), options);
    sizes.addEventListener('change', () => drawWhatIsMissing(), options);
    const stopMeasuring = measure(element);
    return () => {
      listening.abort();
      stopMeasuring?.();
    };
  }, [sizes, measure]);

  const filled = items.length > 0;
  useEffect(() => {
    if (!filled || margin >= MARGIN) return;
    const frame = requestAnimationFrame(() => setMargin(margin + MARGIN_STEP));
    return () => cancelAnimationFrame(frame);
  }, [filled, margin]);

  const nearEnd = view.spanOf(props, 2 * margin).end === items.length;
  useEffect(() => {
    if (nearEnd) onEndReached?.();
  }, [nearEnd, onEndReached, items.length]);

  useImperativeHandle(ref, () => ({
    scrollToStart: ({ animated }) =>
      scroller.current?.scrollTo({ top: 0, behavior: animated ? 'smooth' : 'instant' }),
  }));

  const row = (key: string, content: ReactElement | undefined): ReactElement => (
    <div key={key} ref={measure} data-row={key} className="row-list-row">
      {content}
    </div>
  );
  const gap = (from: number, to: number): ReactElement => (
    <div className="row-list-gap" style={{ height: view.heightOf(props, from, to) }} />
  );
  const rows = items.slice(first, end).map((item) => row(keyOf(item), renderItem(item)));
  const parts = [
    row(HEADER, props.header),
    gap(0, first),
    props.inverted ? rows.reverse() : rows,
    gap(end, items.length),
    !filled && props.empty,
    end === items.length && props.footer,
  ];
  // Top to bottom in the page too, which is how a screen reader and a selection go through it.
  if (props.inverted) parts.reverse();
  return (
    <div ref={scroller} className={props.inverted ? 'row-list inverted' : 'row-list'}>
      {createElement(View, { style: props.contentStyle }, ...parts)}
    </div>
  );
}
