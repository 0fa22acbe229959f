import type { PersonLabel } from '@bulkhead/client/views';
import { t } from '../translations';

export const nameOf = (person: PersonLabel | null): string =>
  person?.name ?? t('common.unknownPerson');

/** For searching, without case or accents. */
export const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
