import { directChatIdOf } from '@bulkhead/protocol/chatId';
import { getContact, type Contact } from '@bulkhead/protocol/directory';
import { isRefusal } from '@bulkhead/protocol/errors';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionTile } from '../../components/ActionTile';
import { Avatar } from '../../components/Avatar';
import { useStartCall } from '../../components/calls/useCalls';
import { Loaded } from '../../components/Loaded';
import { PROFILE_AVATAR_SIZE, ProfileHeading } from '../../components/profile/ProfileHeading';
import { SafetyRow } from '../../components/profile/SafetyRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/States';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useEndpoint } from '../../hooks/useEndpoint';
import { useMessagePerson } from '../../hooks/useMessagePerson';
import type { PersonScreenProps } from './routes';

function Profile({ contact }: { contact: Contact }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { me } = useMembership();
  const startCall = useStartCall();
  const message = useMessagePerson();
  return (
    <>
      <ProfileHeading
        avatar={<Avatar name={contact.displayName} size={PROFILE_AVATAR_SIZE} />}
        name={contact.displayName}
        detail={contact.email}
      />
      <View style={tw`flex-row justify-center pt-3`}>
        <ActionTile
          icon={MessageCircle}
          label={t('contacts.message')}
          onPress={() => message(contact)}
        />
        <ActionTile
          icon={Phone}
          label={t('calls.call')}
          onPress={() => startCall([contact.id], directChatIdOf(me.id, contact.id))}
        />
      </View>
      <Section>
        <SafetyRow userId={contact.id} />
      </Section>
      <Section title={t('contacts.sharedGroups')}>
        {contact.groups.map(({ id, name }) => (
          <Row key={id} icon={Users} label={name} />
        ))}
      </Section>
    </>
  );
}

export function ContactScreen({ route: { params } }: PersonScreenProps): ReactElement {
  const { t } = useTranslation();
  const contact = useEndpoint(getContact, { params });
  return (
    <Screen title={t('contacts.contact')} layout="sections">
      {isRefusal(contact.error, 'forbidden') ? (
        <EmptyState
          icon={Users}
          title={t('contacts.unavailable')}
          text={t('contacts.outOfReach')}
        />
      ) : (
        <Loaded query={contact}>{(loaded) => <Profile contact={loaded} />}</Loaded>
      )}
    </Screen>
  );
}
