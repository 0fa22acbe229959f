import { PasscodeRefused } from '@bulkhead/client/lock/appLock';
import moment from 'moment';
import { t } from '../../translations';
import { Problem } from '../../utils/errors';

/** Rethrows a refused passcode in words that a form can show. */
export function explainRefusal(error: unknown): never {
  if (!(error instanceof PasscodeRefused)) throw error;
  throw new Problem(
    error.waitMs > 0
      ? t('device.lock.wait', { when: moment.duration(error.waitMs).humanize(true, { ss: 1 }) })
      : t('device.lock.wrong', { count: error.attemptsLeft }),
  );
}
