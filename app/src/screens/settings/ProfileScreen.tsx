import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { PROFILE_AVATAR_SIZE, ProfileHeading } from '../../components/profile/ProfileHeading';
import { RenameSheet } from '../../components/profile/RenameSheet';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { passkeys } from '../../services/platform/passkeys';
import { passkeyPrompts } from '../../services/signIn';
import { nameRule } from '../../utils/validation';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useEngine();
  const { me, workspace } = useMembership();
  const toast = useToast();
  const [renaming, setRenaming] = useState(false);
  const addPasskey = useAction(async () => {
    await account.addPasskey(passkeyPrompts);
    toast.done(t('settings.profile.passkeyAdded'));
  });
  return (
    <Screen title={t('settings.profile.title')} layout="sections">
      <ProfileHeading
        avatar={<Avatar name={me.displayName} size={PROFILE_AVATAR_SIZE} />}
        name={me.displayName}
        detail={me.email}
      />
      <Section>
        <Row
          icon={Pencil}
          label={t('settings.profile.changeName')}
          onPress={() => setRenaming(true)}
        />
        {passkeys.supported() && (
          <Row
            icon={KeyRound}
            label={t('settings.profile.addPasskey')}
            hint={t('settings.profile.addPasskeyHint')}
            onPress={addPasskey.run}
          />
        )}
      </Section>
      <Section title={workspace.name}>
        <Row label={t('settings.profile.role')} value={t(`settings.profile.roles.${me.role}`)} />
        <Row label={t('settings.profile.code')} value={workspace.code} />
        <Row label={t('settings.profile.server')} hint={workspace.serverBaseUrl} />
      </Section>
      {renaming && (
        <RenameSheet
          title={t('settings.profile.changeName')}
          label={t('settings.profile.name')}
          current={me.displayName}
          rule={nameRule}
          onSave={(name) => account.rename(name)}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}
