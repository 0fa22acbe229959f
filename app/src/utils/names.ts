import type { PersonLabel } from '@bulkhead/client/views';
import { t } from '../translations';

export const nameOf = (person: PersonLabel | null): string =>
  person?.name ?? t('common.unknownPerson');
