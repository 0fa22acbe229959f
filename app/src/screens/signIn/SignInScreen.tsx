import type { AccountState } from '@bulkhead/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Form, FormField, SubmitButton } from '../../components/Form';
import { ProofStep } from '../../components/signIn/ProofStep';
import { WelcomeFrame } from '../../components/signIn/WelcomeFrame';
import { useEngine } from '../../context/EngineContext';
import { useAction } from '../../hooks/useAction';
import { applicantByEmail, applicantByInvite, type Applicant } from '../../services/signIn';
import { readInviteLink } from '../../utils/inviteLink';
import { emailRule, requiredText } from '../../utils/validation';

const BY_EMAIL = object({ email: emailRule });
const BY_INVITE = object({ invite: requiredText() });

interface Props {
  account: Extract<AccountState, { status: 'signed_out' }>;
  /** They have said so already. */
  hasAccount: boolean;
}

export function SignInScreen({ account, hasAccount }: Props): ReactElement {
  const { workspace, email, reason } = account;
  const { t } = useTranslation();
  const engine = useEngine();
  const [byEmail, setByEmail] = useState(hasAccount || email !== null);
  const [applicant, setApplicant] = useState<Applicant | null>(null);
  const leave = useAction(() => engine.account.leaveWorkspace());

  const identify = async (typed: { email: string; invite: string }): Promise<void> => {
    const invite = readInviteLink(typed.invite)?.invite ?? typed.invite.trim();
    setApplicant(
      byEmail
        ? applicantByEmail(engine, typed.email.trim())
        : await applicantByInvite(engine, invite),
    );
  };

  return (
    <Form
      initialValues={{ email: email ?? '', invite: '' }}
      validationSchema={byEmail ? BY_EMAIL : BY_INVITE}
      onSubmit={identify}
    >
      {({ resetForm, values }) =>
        applicant ? (
          <ProofStep applicant={applicant} onBack={() => setApplicant(null)} />
        ) : (
          <WelcomeFrame
            title={workspace.name}
            subtitle={t('signIn.subtitle')}
            below={
              <>
                <Button
                  compact
                  kind="plain"
                  label={t(byEmail ? 'signIn.useInvite' : 'signIn.useEmail')}
                  onPress={() => {
                    resetForm({ values });
                    setByEmail(!byEmail);
                  }}
                />
                <Button
                  compact
                  kind="plain"
                  label={t('signIn.workspace.change')}
                  onPress={leave.run}
                />
              </>
            }
          >
            {reason && (
              <Banner
                tone="warning"
                text={t(
                  reason === 'approval_refused' ? 'signIn.approvalRefused' : `errors.${reason}`,
                )}
              />
            )}
            {byEmail ? (
              <FormField
                key="email"
                name="email"
                label={t('signIn.email')}
                hint={values.email === email ? undefined : t('signIn.emailHint')}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
              />
            ) : (
              <FormField
                key="invite"
                name="invite"
                label={t('signIn.invite')}
                hint={t('signIn.inviteHint')}
                autoComplete="off"
                autoCapitalize="none"
                autoCorrect={false}
              />
            )}
            <SubmitButton repeatable label={t('common.continue')} />
          </WelcomeFrame>
        )
      }
    </Form>
  );
}
