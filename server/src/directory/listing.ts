/** Cursors, and searching, ordering and paging people or groups that are already in memory. */
import { Refusal } from '@bulkhead/protocol/errors';
import { DEFAULT_PAGE_SIZE } from '@bulkhead/protocol/limits/admin';
import type { ListQuery, Page } from '@bulkhead/protocol/paging';
import { foldForSearch, type Named } from '../walls/organisation.ts';

export function byName(a: Named, b: Named): number {
  if (a.searchText !== b.searchText) return a.searchText < b.searchText ? -1 : 1;
  return a.id === b.id ? 0 : a.id < b.id ? -1 : 1;
}

/** The first `count` by name, without sorting the rest. */
export function firstByName<Item extends Named>(items: readonly Item[], count: number): Item[] {
  const first: Item[] = [];
  for (const item of items) {
    const last = first[count - 1];
    if (last && byName(item, last) >= 0) continue;
    first.splice(first.findLastIndex((other) => byName(other, item) < 0) + 1, 0, item);
    first.length = Math.min(first.length, count);
  }
  return first;
}

/** A cursor is a place in the order, so a page neither skips nor repeats when the list changes. */
const cursorOf = ({ id, searchText }: Named): string => `${id}:${searchText}`;

function placeOf(cursor: string): Named {
  const [id = ''] = cursor.split(':', 1);
  return { id, searchText: cursor.slice(id.length + 1) };
}

/** For lists whose cursor is a whole number. */
export function numericCursor(cursor: string): number {
  if (!/^\d{1,15}$/.test(cursor)) throw new Refusal('invalid_request', 'Not a cursor of this list');
  return Number(cursor);
}

export function pageByName<Item extends Named, View>(
  items: readonly Item[],
  { search = '', cursor, limit = DEFAULT_PAGE_SIZE }: ListQuery,
  admit: (item: Item) => boolean,
  view: (item: Item) => View,
): Page<View> {
  const words = foldForSearch(search).match(/\S+/g) ?? [];
  const matches = items.filter(
    (item) => words.every((word) => item.searchText.includes(word)) && admit(item),
  );
  const place = cursor === undefined ? undefined : placeOf(cursor);
  const ahead = place ? matches.filter((item) => byName(item, place) > 0) : matches;
  const page = firstByName(ahead, limit);
  const last = page.at(-1);
  return {
    items: page.map(view),
    total: matches.length,
    next: last && ahead.length > limit ? cursorOf(last) : null,
  };
}
