import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useEngine } from '../../context/EngineContext';
import { Button } from '../Button';
import { Form, FormField, SubmitButton } from '../Form';
import { Sheet } from '../Sheet';
import {
  DATE_INPUT,
  DAY_FORMAT,
  dayRule,
  instantOf,
  parseDay,
  TIME_FORMAT,
  timeRule,
} from './dates';

interface MomentProps {
  /** Undefined means now. */
  at: number | undefined;
  onChoose: (at: number | undefined) => void;
  onClose: () => void;
}

export function MomentSheet({ at, onChoose, onClose }: MomentProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.dates' });
  const engine = useEngine();
  const choose = (chosen: number | undefined): void => {
    onClose();
    onChoose(chosen);
  };
  const pastDay = dayRule
    .required(t('invalidDay'))
    .test('past', t('future'), (day) => !parseDay(day).isAfter(engine.now()));
  return (
    <Sheet title={t('when')} layout="form" onClose={onClose}>
      <Form
        initialValues={{
          day: moment(at ?? engine.now()).format(DAY_FORMAT),
          time: at === undefined ? '' : moment(at).format(TIME_FORMAT),
        }}
        validationSchema={object({ day: pastDay, time: timeRule })}
        onSubmit={({ day, time }) => {
          const instant = instantOf(day, time);
          choose(instant < engine.now() ? instant : undefined);
        }}
      >
        <>
          <FormField name="day" label={t('day')} placeholder={DAY_FORMAT} {...DATE_INPUT} />
          <FormField
            name="time"
            label={t('time')}
            hint={t('timeHint', { offset: moment(at).format('Z') })}
            placeholder="14:30"
            {...DATE_INPUT}
          />
          <SubmitButton label={t('check')} />
          <Button kind="plain" label={t('useNow')} onPress={() => choose(undefined)} />
        </>
      </Form>
    </Sheet>
  );
}

export interface Period {
  from?: number;
  /** Exclusive. */
  until?: number;
}

interface PeriodProps {
  onChoose: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({ onChoose, onClose }: PeriodProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.dates' });
  const lastRule = dayRule.test(
    'order',
    t('backwards'),
    (last, { parent }) => !parseDay(last ?? '').isBefore(parseDay(parent.first ?? '')),
  );
  return (
    <Sheet title={t('period')} layout="form" onClose={onClose}>
      <Form
        initialValues={{ first: '', last: '' }}
        validationSchema={object({ first: dayRule, last: lastRule })}
        onSubmit={({ first, last }) => {
          onClose();
          onChoose({
            from: first.trim() ? parseDay(first).valueOf() : undefined,
            until: last.trim() ? parseDay(last).add(1, 'day').valueOf() : undefined,
          });
        }}
      >
        <>
          <FormField name="first" label={t('first')} placeholder={DAY_FORMAT} {...DATE_INPUT} />
          <FormField
            name="last"
            label={t('last')}
            hint={t('openEnded')}
            placeholder={DAY_FORMAT}
            {...DATE_INPUT}
          />
          <SubmitButton label={t('apply')} />
        </>
      </Form>
    </Sheet>
  );
}
