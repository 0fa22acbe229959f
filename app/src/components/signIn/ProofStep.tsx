import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../context/EngineContext';
import { passkeys } from '../../services/platform/passkeys';
import { passkeyPrompts, type Applicant } from '../../services/signIn';
import { useAppSelector } from '../../store';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Form, SubmitButton } from '../Form';
import { Text } from '../Text';
import { PasscodeForm } from './PasscodeForm';
import { WelcomeFrame } from './WelcomeFrame';

interface Props {
  applicant: Applicant;
  onBack: () => void;
}

export function ProofStep({ applicant, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const { account } = useEngine();
  const workspaceName = useAppSelector(({ session }) => session.brand?.name ?? '');
  const [passcodeSent, setPasscodeSent] = useState(false);
  const { identifier, methods, displayName } = applicant;
  const byPasskey = methods.includes('passkey') && passkeys.supported();
  const byPasscode = methods.includes('passcode');

  const sendPasscode = async (): Promise<void> => {
    await account.requestPasscode(identifier);
    setPasscodeSent(true);
  };

  return (
    <WelcomeFrame
      title={workspaceName}
      subtitle={displayName ? t('signIn.welcome', { name: displayName }) : t('signIn.subtitle')}
      below={
        <Button
          compact
          kind="plain"
          label={t('common.back')}
          onPress={passcodeSent ? () => setPasscodeSent(false) : onBack}
        />
      }
    >
      {applicant.replacesIdentity && <Banner tone="warning" text={t('signIn.replacesIdentity')} />}
      {passcodeSent ? (
        <PasscodeForm applicant={applicant} />
      ) : (
        <>
          <Text variant="name" style={{ textAlign: 'center' }}>
            {applicant.email}
          </Text>
          {byPasskey && (
            <Form
              initialValues={{}}
              onSubmit={() => account.signIn(identifier, { passkeys: passkeyPrompts })}
            >
              <SubmitButton
                icon={KeyRound}
                label={t('invite' in identifier ? 'signIn.createPasskey' : 'signIn.usePasskey')}
              />
            </Form>
          )}
          {byPasscode && (
            <Form initialValues={{}} onSubmit={sendPasscode}>
              <SubmitButton
                repeatable
                icon={Mail}
                kind={byPasskey ? 'secondary' : 'primary'}
                label={t('signIn.emailPasscode')}
              />
            </Form>
          )}
          {!byPasskey && !byPasscode && <Banner tone="warning" text={t('signIn.noMethod')} />}
        </>
      )}
    </WelcomeFrame>
  );
}
