import type { ShownInvite as Invite } from '@bulkhead/protocol/adminValues';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../context/MembershipContext';
import { Banner } from '../Banner';
import { CopyButton, Fact } from './Fact';
import { exactTime } from './wording';

export function ShownInvite({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.invite.shown' });
  const { workspace } = useMembership();
  return (
    <>
      <Banner tone="warning" icon={MailWarning} text={t('text', { email: invite.email })} />
      <Fact label={t('link')} value={invite.link} />
      <Fact label={t('workspace')} value={workspace.code} />
      <Fact label={t('code')} value={invite.code} />
      <Fact label={t('expires')} value={exactTime(invite.expiresAt)} />
      <CopyButton label={t('copy')} text={invite.link} />
    </>
  );
}
