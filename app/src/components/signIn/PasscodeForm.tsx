import { passcode } from '@bulkhead/protocol/accountValues';
import { PASSCODE_DIGITS } from '@bulkhead/protocol/limits/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useEngine } from '../../context/EngineContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import type { Applicant } from '../../services/signIn';
import { matching } from '../../utils/validation';
import { Button } from '../Button';
import { Form, FormField, SubmitButton } from '../Form';
import { Text } from '../Text';

export function PasscodeForm({
  applicant: { identifier, email },
}: {
  applicant: Applicant;
}): ReactElement {
  const { t } = useTranslation();
  const { account } = useEngine();
  const toast = useToast();
  const resend = useAction(async () => {
    await account.requestPasscode(identifier);
    toast.done(t('signIn.resent'));
  });
  const digits = PASSCODE_DIGITS;
  return (
    <Form
      initialValues={{ passcode: '' }}
      validationSchema={object({
        passcode: matching(passcode, t('signIn.passcodeRule', { digits })),
      })}
      onSubmit={(typed) => account.signIn(identifier, { passcode: typed.passcode.trim() })}
    >
      <>
        <Text color="muted">
          {t('invite' in identifier ? 'signIn.passcodeSent' : 'signIn.passcodeMaybeSent', {
            digits,
            email,
          })}
        </Text>
        <FormField
          name="passcode"
          label={t('signIn.passcode')}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <SubmitButton label={t('signIn.submit')} />
        <Button
          compact
          kind="plain"
          label={t('signIn.resend')}
          busy={resend.busy}
          onPress={resend.run}
        />
      </>
    </Form>
  );
}
