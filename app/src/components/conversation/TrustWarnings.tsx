import type { ChatDetail } from '@bulkhead/client';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../translations';
import { nameOf } from '../../utils/names';
import { Banner } from '../Banner';

/** What has changed about the keys of the people in a chat, and what to do about it. */
export function TrustWarnings({ chat }: { chat: ChatDetail }): ReactElement | null {
  const { tw } = useTheme();
  const engine = useEngine();
  const navigation = useAppNavigation();
  const accept = useAction((userId: string) => engine.people.acknowledgeKeyChange(userId));
  const addBack = useAction((userId: string) => engine.chats.addMembers(chat.id, [userId]));
  const refused = chat.members.filter(({ devicesRefused }) => devicesRefused);
  const returning = chat.iAmManager ? chat.awaitingReturn : [];
  if (refused.length + chat.keyChanges.length + returning.length === 0) return null;
  return (
    <ScrollView
      style={tw`max-h-1/3 grow-0`}
      contentContainerStyle={tw`w-full max-w-thread gap-2 self-center p-3`}
    >
      {refused.map((person) => (
        <Banner
          key={person.id}
          tone="danger"
          icon={ShieldAlert}
          text={t('conversation.trust.devicesRefused', { name: nameOf(person) })}
        />
      ))}
      {chat.keyChanges.map((person) => (
        <Banner
          key={person.id}
          tone="warning"
          icon={ShieldAlert}
          text={t(
            person.sendsHeld ? 'conversation.trust.sendsHeld' : 'conversation.trust.keyChanged',
            { name: nameOf(person) },
          )}
          actions={[
            {
              label: t('conversation.trust.verify'),
              onPress: () => navigation.navigate('SafetyNumber', { userId: person.id }),
            },
            { label: t('conversation.trust.accept'), onPress: () => accept.run(person.id) },
          ]}
        />
      ))}
      {returning.map((person) => (
        <Banner
          key={person.id}
          icon={UserPlus}
          text={t('conversation.trust.awaitingReturn', { name: nameOf(person) })}
          actions={[
            { label: t('conversation.trust.addBack'), onPress: () => addBack.run(person.id) },
          ]}
        />
      ))}
    </ScrollView>
  );
}
