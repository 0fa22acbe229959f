import { MIN_APP_PASSCODE_CHARACTERS } from '@bulkhead/protocol/limits/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, ref, string } from 'yup';
import { appLock } from '../../services/lock/appLock';
import { explainRefusal } from '../../services/lock/refusals';
import { Form, SubmitButton } from '../Form';
import { Sheet } from '../Sheet';
import { PasscodeField } from './PasscodeField';

const BLANK = { current: '', next: '', repeat: '' };

interface Task {
  asksCurrent: boolean;
  asksNext: boolean;
  run(passcodes: typeof BLANK): Promise<void>;
}

const TASKS = {
  enable: { asksCurrent: false, asksNext: true, run: ({ next }) => appLock.enable(next) },
  change: {
    asksCurrent: true,
    asksNext: true,
    run: ({ current, next }) => appLock.changePasscode(current, next),
  },
  disable: { asksCurrent: true, asksNext: false, run: ({ current }) => appLock.disable(current) },
  biometrics: {
    asksCurrent: true,
    asksNext: false,
    run: ({ current }) => appLock.enableBiometrics(current),
  },
} satisfies Record<string, Task>;

export type PasscodeTask = keyof typeof TASKS;

export function PasscodeSheet({
  task,
  onClose,
}: {
  task: PasscodeTask;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { asksCurrent, asksNext, run }: Task = TASKS[task];
  const length = t('device.lock.length', { count: MIN_APP_PASSCODE_CHARACTERS });
  const required = string().required(t('common.required'));
  const rules = object({
    ...(asksCurrent && { current: required }),
    ...(asksNext && {
      next: required.min(MIN_APP_PASSCODE_CHARACTERS, length),
      repeat: required.oneOf([ref('next')], t('device.lock.mismatch')),
    }),
  });
  return (
    <Sheet title={t(`device.lock.sheets.${task}`)} layout="form" onClose={onClose}>
      <Form
        initialValues={BLANK}
        validationSchema={rules}
        onSubmit={(passcodes) => run(passcodes).then(onClose, explainRefusal)}
      >
        <>
          {asksCurrent && (
            <PasscodeField autoFocus name="current" label={t('device.lock.current')} />
          )}
          {asksNext && (
            <PasscodeField
              autoFocus={!asksCurrent}
              name="next"
              label={t('device.lock.next')}
              hint={length}
            />
          )}
          {asksNext && <PasscodeField name="repeat" label={t('device.lock.repeat')} />}
          <SubmitButton label={t(asksNext ? 'common.save' : 'common.continue')} />
        </>
      </Form>
    </Sheet>
  );
}
