import type { RetentionSeconds } from '@bulkhead/protocol/retention';
import moment from 'moment';
import { t } from '../translations';

const DAYS_NAMED_BY_WEEKDAY = 6;

export const clockTime = (at: number): string => moment(at).format('LT');

function dayName(at: number, now: number, weekday: string, date: string): string {
  const daysAgo = moment(now).startOf('day').diff(moment(at).startOf('day'), 'days');
  if (daysAgo <= 0) return t('common.today');
  if (daysAgo === 1) return t('common.yesterday');
  return moment(at).format(daysAgo <= DAYS_NAMED_BY_WEEKDAY ? weekday : date);
}

export const dayLabel = (at: number, now: number): string => dayName(at, now, 'dddd', 'LL');

/** For the corner of a row: the time today, else the day. */
export const shortTime = (at: number, now: number): string =>
  moment(at).isSame(now, 'day') ? clockTime(at) : dayName(at, now, 'ddd', 'll');

export const dayAndTime = (at: number, now: number): string =>
  `${dayName(at, now, 'dddd', 'll')}, ${clockTime(at)}`;

export const retentionLabel = (seconds: RetentionSeconds): string =>
  t(`common.retention.${seconds ?? 'off'}`);
