/**
 * Draws only the rows near the view. React Native's FlatList, in a browser, forces a layout to
 * measure each row, draws every cell again for each new one, and inverts by flipping them all.
 */
import { createElement, useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { RowListProps } from './types';
import { HEADER_KEY, useRowWindow } from './useRowWindow.web';
import './rowList.css';

export function RowList<Item>({ ref, ...props }: RowListProps<Item>): ReactElement {
  const { items, keyOf, renderItem, onEndReached } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const { first, end, view, nearEnd, measure } = useRowWindow(scroller, props, props.onScroll);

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
    row(HEADER_KEY, props.header),
    gap(0, first),
    props.inverted ? rows.reverse() : rows,
    gap(end, items.length),
    <div className="row-list-row">
      {items.length === 0 && props.empty}
      {end === items.length && props.footer}
    </div>,
  ];
  // Top to bottom in the page too, which is how a screen reader and a selection go through it.
  if (props.inverted) parts.reverse();
  return (
    <div ref={scroller} className={props.inverted ? 'row-list inverted' : 'row-list'}>
      {createElement(View, { style: props.contentStyle }, ...parts)}
    </div>
  );
}
