import { resendInvite, withdrawInvite, type Member } from '@bulkhead/protocol/adminMembers';
import type { ShownInvite as Invite } from '@bulkhead/protocol/adminValues';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../context/EngineContext';
import { useConfirm } from '../../context/PromptContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { Row } from '../Row';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { ShownInvite } from './ShownInvite';
import { exactTime } from './wording';

interface Props {
  member: Member;
  /** Of an unused invite. */
  expiresAt: number | null;
}

/** For someone who is invited, or who is active and may have lost every device. */
export function MemberInvite({ member, expiresAt }: Props): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.invite' });
  const engine = useEngine();
  const confirm = useConfirm();
  const toast = useToast();
  const [shown, setShown] = useState<Invite | null>(null);
  const sending = useEndpointMutation(resendInvite);
  const withdrawing = useEndpointMutation(withdrawInvite);
  const input = { params: { userId: member.id } };
  const name = member.displayName;
  const kind = member.status === 'invited' ? 'first' : 'fresh';

  const send = useAction(async () => {
    const question = { title: t('fresh.title', { name }), text: t('fresh.text'), icon: Mail };
    if (kind === 'fresh' && !(await confirm({ ...question, confirmLabel: t('send') }))) return;
    const { invite } = await sending.mutateAsync(input);
    if (invite) setShown(invite);
    else toast.done(t('sent', { email: member.email }));
  });
  const withdraw = useAction(async () => {
    const confirmed = await confirm({
      title: t('withdrawTitle', { name }),
      text: t(`${kind}.withdrawText`),
      confirmLabel: t('withdrawConfirm'),
      icon: MailX,
      danger: true,
    });
    if (!confirmed) return;
    await withdrawing.mutateAsync(input);
    toast.done(t('withdrawn'));
  });

  const validity =
    expiresAt === null
      ? undefined
      : t(expiresAt > engine.now() ? 'validUntil' : 'expired', { when: exactTime(expiresAt) });
  return (
    <>
      <Section title={t('section')} note={validity}>
        <Row
          icon={Mail}
          label={t(`${kind}.send`)}
          hint={t(`${kind}.hint`)}
          disabled={send.busy}
          onPress={send.run}
        />
        {(kind === 'first' || expiresAt !== null) && (
          <Row danger icon={MailX} label={t('withdraw')} onPress={withdraw.run} />
        )}
      </Section>
      {shown && (
        <Sheet title={t('shown.title')} layout="form" onClose={() => setShown(null)}>
          <ShownInvite invite={shown} />
        </Sheet>
      )}
    </>
  );
}
