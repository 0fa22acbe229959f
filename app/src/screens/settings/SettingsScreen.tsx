import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { RadioRow, Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useConfirm } from '../../context/PromptContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { APPEARANCES, useAppearance } from '../../hooks/useAppearance';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function ProfileCard({ onPress }: { onPress: () => void }): ReactElement {
  const { tw } = useTheme();
  const { me } = useMembership();
  return (
    <Touchable onPress={onPress} style={tw`flex-row items-center gap-4 rounded-2xl px-5 py-4`}>
      <Avatar name={me.displayName} size={64} />
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="title" numberOfLines={2}>
          {me.displayName}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={1}>
          {me.email}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={18} color="placeholder" />
    </Touchable>
  );
}

function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const [appearance, setAppearance] = useAppearance();
  const [choosing, setChoosing] = useState(false);
  const title = t('settings.appearance.title');
  return (
    <>
      <Row
        icon={SunMoon}
        label={title}
        value={t(`settings.appearance.${appearance}`)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={title} onClose={() => setChoosing(false)}>
          {APPEARANCES.map((choice) => (
            <RadioRow
              key={choice}
              label={t(`settings.appearance.${choice}`)}
              checked={choice === appearance}
              onSelect={() => setAppearance(choice)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const { adminOnly } = useMembership();
  const { navigate } = useAppNavigation();
  const confirm = useConfirm();
  const signOut = useAction(async () => {
    const confirmed = await confirm({
      title: t('settings.signOutTitle'),
      text: t('settings.signOutText'),
      confirmLabel: t('settings.signOut'),
      icon: LogOut,
      danger: true,
    });
    if (confirmed) await engine.account.signOut();
  });
  return (
    <Screen root title={t('common.tabs.Settings')} layout="sections">
      <Section note={adminOnly ? t('settings.adminOnly') : undefined}>
        <ProfileCard onPress={() => navigate('Profile')} />
      </Section>
      <Section title={t('settings.account')}>
        {!adminOnly && (
          <Row
            icon={MonitorSmartphone}
            label={t('settings.devices.title')}
            onPress={() => navigate('Devices')}
          />
        )}
        <AppearanceRow />
      </Section>
      <Section title={t('settings.privacy')}>
        {!adminOnly && (
          <Row
            icon={Bell}
            label={t('device.notifications.title')}
            onPress={() => navigate('Notifications')}
          />
        )}
        <Row icon={Lock} label={t('device.lock.title')} onPress={() => navigate('AppLock')} />
        <Row
          icon={ScrollText}
          label={t('settings.policies.title')}
          onPress={() => navigate('MyPolicies')}
        />
        <Row
          icon={Trash}
          label={t('settings.deletion.title')}
          onPress={() => navigate('DeletionRequest')}
        />
      </Section>
      <Section>
        <Row danger icon={LogOut} label={t('settings.signOut')} onPress={signOut.run} />
      </Section>
    </Screen>
  );
}
