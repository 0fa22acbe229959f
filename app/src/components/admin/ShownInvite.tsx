import type { ShownInvite as Invite } from '@bulkhead/protocol/adminValues';
import Copy from 'lucide-react-native/icons/copy';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { copyText } from '../../services/platform/clipboard';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Text } from '../Text';
import { exactTime } from './wording';

/** A value to be read out or selected, such as a code or a hash. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="group" aria-label={label} style={tw`gap-0.5`}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const copy = useAction(async () => {
    await copyText(text);
    toast.done(t('conversation.message.copied'));
  });
  return <Button kind="secondary" icon={Copy} label={label} onPress={copy.run} />;
}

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
