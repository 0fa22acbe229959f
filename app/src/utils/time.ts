import type { RetentionSeconds } from '@bulkhead/protocol/retention';
import moment from 'moment';
import { t } from '../translations';

const DAYS_NAMED_BY_WEEKDAY = 6;
const DAY_MS = 86_400_000;

export const clockTime = (at: number): string => moment(at).format('LT');

const midnightOf = (at: number): number => new Date(at).setHours(0, 0, 0, 0);

/** Rounded, because a day on which the clocks change is an hour longer or shorter. */
const daysBetween = (at: number, now: number): number =>
  Math.round((midnightOf(now) - midnightOf(at)) / DAY_MS);

function dayName(at: number, now: number, weekday: string, date: string): string {
  const daysAgo = daysBetween(at, now);
  if (daysAgo <= 0) return t('common.today');
  if (daysAgo === 1) return t('common.yesterday');
  return moment(at).format(daysAgo <= DAYS_NAMED_BY_WEEKDAY ? weekday : date);
}

export const dayLabel = (at: number, now: number): string => dayName(at, now, 'dddd', 'LL');

/** For the corner of a row: the time today, else the day. */
export const shortTime = (at: number, now: number): string =>
  isSameDay(at, now) ? clockTime(at) : dayName(at, now, 'ddd', 'll');

export const dayAndTime = (at: number, now: number): string =>
  `${dayName(at, now, 'dddd', 'll')}, ${clockTime(at)}`;

/** To follow other words, as in "Last seen yesterday at 9:30". */
export function whenPhrase(at: number, now: number): string {
  const time = clockTime(at);
  const daysAgo = daysBetween(at, now);
  if (daysAgo <= 1) return t(daysAgo === 1 ? 'common.yesterdayAt' : 'common.todayAt', { time });
  return t('common.dayAt', { day: dayName(at, now, 'dddd', 'll'), time });
}

export const retentionLabel = (seconds: RetentionSeconds): string =>
  t(seconds === null ? 'common.retention.off' : `common.retention.${seconds}s`);

export const isSameDay = (first: number, second: number): boolean =>
  midnightOf(first) === midnightOf(second);

/** "4:59" in the last hour, and before that whole hours or days. */
export function countdownText(msLeft: number): string {
  const left = moment.duration(Math.max(0, Math.ceil(msLeft / 1000)), 'seconds');
  if (left.asHours() < 1) return moment.utc(left.asMilliseconds()).format('m:ss');
  return left.asDays() <= 1
    ? t('conversation.message.hoursLeft', { count: Math.round(left.asHours()) })
    : t('conversation.message.daysLeft', { count: Math.round(left.asDays()) });
}
