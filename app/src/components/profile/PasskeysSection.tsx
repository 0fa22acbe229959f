import type { Passkey } from '@bulkhead/protocol/accounts';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../context/EngineContext';
import { useConfirm } from '../../context/PromptContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useLoad } from '../../hooks/useEndpoint';
import { passkeys } from '../../services/platform/passkeys';
import { passkeyPrompts } from '../../services/signIn';
import { whenPhrase } from '../../utils/time';
import { IconDisc } from '../Icon';
import { Row } from '../Row';
import { Section } from '../Section';
import { RemovalButton } from './RemovalButton';

interface RowProps {
  passkey: Passkey;
  onRemoved: () => unknown;
}

function PasskeyRow({ passkey, onRemoved }: RowProps): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const confirm = useConfirm();
  const name = passkey.deviceName ?? t('settings.passkeys.unlinkedDevice');
  const when = whenPhrase(passkey.createdAt, engine.now());
  const remove = useAction(async () => {
    const confirmed = await confirm({
      title: t('settings.passkeys.removeTitle'),
      text: t('settings.passkeys.removeText'),
      confirmLabel: t('settings.passkeys.remove'),
      icon: KeyRound,
      danger: true,
    });
    if (!confirmed) return;
    await engine.account.removePasskey(passkey.id);
    await onRemoved();
  });
  return (
    <Row
      label={name}
      hint={t('settings.devices.added', { when })}
      leading={<IconDisc glyph={KeyRound} tone={passkey.deviceName ? undefined : 'warning'} />}
      trailing={
        <RemovalButton
          label={t('settings.passkeys.remove')}
          fullLabel={t('settings.passkeys.removeNamed', { name, when })}
          onPress={remove.run}
        />
      }
    />
  );
}

export function PasskeysSection(): ReactElement | null {
  const { t } = useTranslation();
  const { account } = useEngine();
  const toast = useToast();
  const { data, error, refetch } = useLoad(['passkeys'], () => account.listPasskeys());
  const add = useAction(async () => {
    await account.addPasskey(passkeyPrompts);
    toast.done(t('settings.passkeys.added'));
    await refetch();
  });
  const hasFailed = !data && Boolean(error);
  if (!passkeys.supported() && !data?.length && !hasFailed) return null;
  return (
    <Section
      title={t('settings.passkeys.title')}
      note={data?.length ? t('settings.passkeys.note') : undefined}
    >
      {data?.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} onRemoved={refetch} />
      ))}
      {hasFailed && <Row label={t('settings.passkeys.notLoaded')} onPress={() => void refetch()} />}
      {passkeys.supported() && (
        <Row
          icon={Plus}
          label={t('settings.passkeys.add')}
          hint={t('settings.passkeys.addHint')}
          onPress={add.run}
        />
      )}
    </Section>
  );
}
