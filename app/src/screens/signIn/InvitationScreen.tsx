import { isRefusal } from '@bulkhead/protocol/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProofStep } from '../../components/signIn/ProofStep';
import { WelcomeFrame } from '../../components/signIn/WelcomeFrame';
import { LoadingState } from '../../components/States';
import { Text } from '../../components/Text';
import { useEngine } from '../../context/EngineContext';
import { useAttempt } from '../../hooks/useAttempt';
import { lookupAddress } from '../../services/managedConfig';
import { applicantByInvite, findWorkspace } from '../../services/signIn';
import { invitationChanged, store, useAppSelector } from '../../store';
import { describeError, isOffline } from '../../utils/errors';
import type { Invitation } from '../../utils/inviteLink';

const putAside = (): void => void store.dispatch(invitationChanged(null));

interface Props {
  invitation: Invitation;
  /** People come back by the link that they first used. */
  onHasAccount: () => void;
}

/** Follows an invite link as far as the proof. Nothing is used up until that is given. */
export function InvitationScreen({ invitation, onHasAccount }: Props): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const name = useAppSelector(({ session }) => session.brand?.name);
  const {
    data: applicant,
    error,
    retry,
  } = useAttempt(async () => {
    await findWorkspace(engine, invitation.workspace, invitation.origin ?? lookupAddress());
    return applicantByInvite(engine, invitation.invite);
  });

  const signInAgain = (): void => {
    onHasAccount();
    putAside();
  };

  if (applicant) return <ProofStep applicant={applicant} onBack={putAside} />;
  return (
    <WelcomeFrame title={name ?? t('signIn.workspace.opening')} subtitle={t('signIn.subtitle')}>
      {error ? (
        <>
          <Banner tone="danger" text={describeError(error)} />
          {isRefusal(error, 'invite_not_valid') && (
            <>
              <Text color="muted">{t('signIn.inviteSpent')}</Text>
              <Button label={t('signIn.useEmail')} onPress={signInAgain} />
            </>
          )}
          {isOffline(error) && <Button label={t('common.retry')} onPress={retry} />}
          <Button kind="secondary" label={t('signIn.workspace.enterCode')} onPress={putAside} />
        </>
      ) : (
        <LoadingState onRetry={retry} />
      )}
    </WelcomeFrame>
  );
}
