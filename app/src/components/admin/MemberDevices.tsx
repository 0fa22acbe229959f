import { revokeMemberDevice, type getMember } from '@bulkhead/protocol/adminMembers';
import type { EndpointOutput } from '@bulkhead/protocol/endpoint';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useConfirm } from '../../context/PromptContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { dotted } from '../../utils/phrases';
import { whenPhrase } from '../../utils/time';
import { DeviceRow } from '../profile/DeviceRow';
import { Row } from '../Row';
import { Section } from '../Section';

export type MemberDetail = EndpointOutput<typeof getMember>;
type Device = MemberDetail['devices'][number];

export function MemberDevices({ member }: { member: MemberDetail }): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const { deviceId: thisDeviceId } = useMembership();
  const confirm = useConfirm();
  const toast = useToast();
  const revoking = useEndpointMutation(revokeMemberDevice);
  const chatDevices = member.devices.filter(({ status }) => status === 'active');

  const revoke = useAction(async ({ id, name, status }: Device) => {
    const last = status === 'active' && chatDevices.length === 1;
    const confirmed = await confirm({
      title: t('admin.devices.revokeTitle', { name }),
      text: t(last ? 'admin.devices.revokeLastText' : 'admin.devices.revokeText'),
      confirmLabel: t('admin.devices.revoke'),
      icon: Unlink,
      danger: true,
    });
    if (!confirmed) return;
    await revoking.mutateAsync({ params: { userId: member.id, deviceId: id } });
    toast.done(t('admin.devices.revoked'));
  });

  const describe = ({ id, status, createdAt, lastSeenAt }: Device): string =>
    dotted(
      id === thisDeviceId && t('settings.devices.thisDevice'),
      status === 'console' && t('settings.devices.adminOnly'),
      status === 'pending' && t('settings.devices.waiting'),
      t(`settings.devices.${lastSeenAt ? 'lastActive' : 'added'}`, {
        when: whenPhrase(lastSeenAt ?? createdAt, engine.now()),
      }),
    );

  return (
    <Section title={t('admin.devices.title')}>
      {member.devices.length === 0 && <Row label={t('admin.devices.none')} />}
      {member.devices.map((device) => (
        <DeviceRow
          key={device.id}
          device={device}
          hint={describe(device)}
          removal={{
            label: t('admin.devices.revoke'),
            fullLabel: t('admin.devices.revokeNamed', { name: device.name }),
            onPress: () => revoke.run(device),
          }}
        />
      ))}
    </Section>
  );
}
