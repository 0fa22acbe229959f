import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../context/EngineContext';
import { useToast } from '../context/ToastContext';
import { onIncomingLink } from '../services/platform/links';
import { invitationChanged, store } from '../store';
import { readInviteLink } from '../utils/inviteLink';

/** Hands an invite link to the signed-out screens. Opening one never disturbs a signed-in account. */
export function useInviteLinks(): void {
  const engine = useEngine();
  const toast = useToast();
  const { t } = useTranslation();
  useEffect(
    () =>
      onIncomingLink((url) => {
        const invitation = readInviteLink(url);
        if (!invitation) return;
        const { status } = engine.account.state.get();
        if (status === 'active' || status === 'awaiting_approval')
          toast.problem(t('signIn.alreadySignedIn'));
        else store.dispatch(invitationChanged(invitation));
      }),
    [engine, toast, t],
  );
}
