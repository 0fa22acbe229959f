import { t } from '../translations';

/** "Ana, Ben and 3 more", where `names` are the first of `total`. */
export function someOf(names: string[], total: number = names.length): string {
  const listed = names.join(', ');
  const count = total - names.length;
  return count > 0 ? t('common.andMore', { listed, count }) : listed;
}

/** Names no more than `most`, and counts the rest. */
export const firstOf = (names: string[], most: number): string =>
  someOf(names.slice(0, most), names.length);

export const dotted = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
