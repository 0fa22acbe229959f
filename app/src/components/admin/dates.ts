/** Dates as an admin types them, in the device's time zone. */
import moment, { type Moment } from 'moment';
import type { TextInputProps } from 'react-native';
import { string } from 'yup';
import { t } from '../../translations';

export const DAY_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';

export const DATE_INPUT: TextInputProps = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const parseDay = (text: string): Moment => moment(text.trim(), DAY_FORMAT, true);
const parseTime = (text: string): Moment => moment(text.trim(), [TIME_FORMAT, 'H:mm'], true);

export const dayRule = string().test(
  'day',
  t('admin.dates.invalidDay'),
  (text) => !text?.trim() || (parseDay(text).isValid() && parseDay(text).valueOf() >= 0),
);

export const timeRule = string().test(
  'time',
  t('admin.dates.invalidTime'),
  (text) => !text?.trim() || parseTime(text).isValid(),
);

/** Without a time, the last instant of that day. */
export function instantOf(day: string, time: string): number {
  if (time.trim() === '') return parseDay(day).endOf('day').valueOf();
  const clock = parseTime(time);
  return parseDay(day).set({ hour: clock.hour(), minute: clock.minute() }).valueOf();
}
