import type { DeviceView } from '@bulkhead/client';
import { MAX_DEVICES_PER_PERSON } from '@bulkhead/protocol/limits/messages';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { DeviceRow } from '../../components/profile/DeviceRow';
import { KeyCode, KeyPicture } from '../../components/profile/KeyCode';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useEngine } from '../../context/EngineContext';
import { useConfirm } from '../../context/PromptContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useDevices } from '../../hooks/useViews';
import { dayAndTime, whenPhrase } from '../../utils/time';

interface DeviceProps {
  device: DeviceView;
  onChanged: () => unknown;
}

function WaitingDevice({ device, onChanged }: DeviceProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const engine = useEngine();
  const toast = useToast();
  const approve = useAction(async () => {
    await engine.devices.approve(device);
    toast.done(t('settings.devices.approved'));
    await onChanged();
  });
  const decline = useAction(() => engine.devices.remove(device).then(onChanged));
  return (
    <Section title={t('settings.devices.waiting')}>
      <DeviceRow device={device} hint={dayAndTime(device.createdAt, engine.now())} tone="warning" />
      <View style={tw`w-full max-w-form gap-3 self-center p-4`}>
        {device.linkCode && <KeyCode digits={device.linkCode} />}
        <Text variant="detail" color="muted" style={tw`text-center`}>
          {t('settings.devices.compare')}
        </Text>
        <Button label={t('settings.devices.approve')} busy={approve.busy} onPress={approve.run} />
        <Button
          kind="secondary"
          label={t('settings.devices.decline')}
          busy={decline.busy}
          onPress={decline.run}
        />
        {device.linkCode && <KeyPicture digits={device.linkCode} />}
      </View>
    </Section>
  );
}

function LinkedDevice({ device, last, onChanged }: DeviceProps & { last: boolean }): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const confirm = useConfirm();
  const { name, lastSeenAt } = device;
  const unlink = useAction(async () => {
    const confirmed = await confirm({
      title: t('settings.devices.unlinkTitle', { name }),
      text: t(last ? 'settings.devices.unlinkLastText' : 'settings.devices.unlinkText'),
      confirmLabel: t('settings.devices.unlink'),
      icon: Unlink,
      danger: true,
    });
    if (!confirmed) return;
    await engine.devices.remove(device);
    if (!device.thisDevice) await onChanged();
  });
  const when = whenPhrase(lastSeenAt ?? device.createdAt, engine.now());
  const activity = t(lastSeenAt ? 'settings.devices.lastActive' : 'settings.devices.added', {
    when,
  });
  const kind = device.status === 'console' ? `${t('settings.devices.adminOnly')} · ` : '';
  return (
    <DeviceRow
      device={device}
      hint={device.thisDevice ? t('settings.devices.thisDevice') : kind + activity}
      removal={{
        label: t('settings.devices.unlink'),
        fullLabel: t('settings.devices.unlinkNamed', { name }),
        onPress: unlink.run,
      }}
    />
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDevices();
  return (
    <Screen title={t('settings.devices.title')} layout="sections">
      <Loaded query={query}>
        {(devices) => {
          const waiting = devices.filter(({ status }) => status === 'pending');
          const linked = devices.filter(({ status }) => status !== 'pending');
          const alone = devices.filter(({ status }) => status === 'active').length === 1;
          return (
            <>
              {waiting.map((device) => (
                <WaitingDevice key={device.id} device={device} onChanged={query.refetch} />
              ))}
              <Section
                title={t('settings.devices.linked')}
                note={t('settings.devices.howToLink', { limit: MAX_DEVICES_PER_PERSON })}
              >
                {linked.map((device) => (
                  <LinkedDevice
                    key={device.id}
                    device={device}
                    last={alone && device.thisDevice}
                    onChanged={query.refetch}
                  />
                ))}
              </Section>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
