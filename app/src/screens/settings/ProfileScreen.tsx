import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { PasskeysSection } from '../../components/profile/PasskeysSection';
import { PROFILE_AVATAR_SIZE, ProfileHeading } from '../../components/profile/ProfileHeading';
import { RenameSheet } from '../../components/profile/RenameSheet';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { nameRule } from '../../utils/validation';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useEngine();
  const { me, workspace } = useMembership();
  const [renaming, setRenaming] = useState(false);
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
      </Section>
      <PasskeysSection />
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
