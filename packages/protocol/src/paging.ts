/** Lists that are searched and read a page at a time. */
import { z } from 'zod';
import { MAX_CURSOR_CHARACTERS, MAX_PAGE_SIZE, MAX_SEARCH_CHARACTERS } from './limits/admin.ts';

export const pageFields = {
  /** The `next` of the page before. */
  cursor: z.string().max(MAX_CURSOR_CHARACTERS).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional(),
};

/** Every word must appear. Case and accents are ignored. */
export const searchFields = {
  ...pageFields,
  search: z.string().max(MAX_SEARCH_CHARACTERS).optional(),
};
export type ListQuery = z.output<z.ZodObject<typeof searchFields>>;

export interface Page<Item> {
  items: Item[];
  /** Matches on all pages. */
  total: number;
  next: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; total: z.ZodInt; next: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), total: z.int(), next: z.string().nullable() });
