import { useState, type ReactElement } from 'react';
import { useAppSelector } from '../../store';
import { ApprovalScreen } from './ApprovalScreen';
import { InvitationScreen } from './InvitationScreen';
import { SignInScreen } from './SignInScreen';
import { WorkspaceScreen } from './WorkspaceScreen';

/** The account's state decides which step shows, so a restart resumes at the same one. */
export function WelcomeScreen(): ReactElement {
  const account = useAppSelector(({ session }) => session.account);
  const invitation = useAppSelector(({ session }) => session.invitation);
  const [hasAccount, setHasAccount] = useState(false);
  if (account?.status === 'awaiting_approval') return <ApprovalScreen state={account} />;
  if (invitation) {
    return (
      <InvitationScreen
        key={invitation.invite}
        invitation={invitation}
        onHasAccount={() => setHasAccount(true)}
      />
    );
  }
  if (account?.status === 'signed_out')
    return <SignInScreen account={account} hasAccount={hasAccount} />;
  return <WorkspaceScreen />;
}
