/** Which rows of a list are near its view, from the heights that are known and guesses at the rest. */
import type { RowListProps } from './types';

export type Rows<Item> = Pick<RowListProps<Item>, 'items' | 'keyOf' | 'guessHeight'>;

export interface Span {
  first: number;
  /** Exclusive. */
  end: number;
}

export class RowWindow {
  /** By key. */
  readonly heights = new Map<string, number>();
  /** Where the view begins, measured from the first row. */
  offset = 0;
  viewHeight: number;

  constructor(viewHeight: number) {
    this.viewHeight = viewHeight;
  }

  /** The rows within `margin` of the view. A view left beyond the last row gets the last rows. */
  spanOf<Item>(rows: Rows<Item>, margin: number): Span {
    let end = 0;
    let edge = 0;
    while (end < rows.items.length && edge < this.offset + this.viewHeight + margin) {
      edge += this.heightOf(rows, end, end + 1);
      end++;
    }
    const top = Math.min(this.offset, edge - this.viewHeight) - margin;
    let first = end;
    for (; first > 0 && edge > top; first--) edge -= this.heightOf(rows, first - 1, first);
    return { first, end };
  }

  heightOf<Item>({ items, keyOf, guessHeight }: Rows<Item>, first: number, end: number): number {
    let height = 0;
    for (let index = first; index < end; index++) {
      const item = items[index] as Item;
      height += this.heights.get(keyOf(item)) ?? guessHeight(item);
    }
    return height;
  }
}
