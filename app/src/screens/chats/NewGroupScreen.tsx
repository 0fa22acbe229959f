import type { Contact } from '@bulkhead/protocol/directory';
import { MAX_CHAT_MEMBERS } from '@bulkhead/protocol/limits/messages';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Form, FormField, SubmitButton } from '../../components/Form';
import { PeoplePicker } from '../../components/PeoplePicker';
import { PROFILE_AVATAR_SIZE, ProfileHeading } from '../../components/profile/ProfileHeading';
import { Screen } from '../../components/Screen';
import { useEngine } from '../../context/EngineContext';
import { useOpenChat } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { listOf } from '../../utils/chatText';
import { chatTitleRule } from '../../utils/validation';

const RULES = object({ title: chatTitleRule });

/** First the people, then the name. */
export function NewGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const openChat = useOpenChat();
  const [chosen, setChosen] = useState<Contact[]>([]);
  const [naming, setNaming] = useState(false);
  const allowLeaving = useDiscardGuard(chosen.length > 0);
  const count = chosen.length;

  const create = async ({ title }: { title: string }): Promise<void> => {
    const chatId = await engine.chats.createGroup(
      title.trim(),
      chosen.map(({ id }) => id),
    );
    allowLeaving();
    openChat(chatId);
  };

  return (
    <Form initialValues={{ title: '' }} validationSchema={RULES} onSubmit={create}>
      {naming ? (
        <Screen
          title={t('chats.newGroup')}
          layout="form"
          onBack={() => setNaming(false)}
          footer={<SubmitButton label={t('chats.group.create')} />}
        >
          <ProfileHeading
            avatar={<Avatar name="" icon={Users} size={PROFILE_AVATAR_SIZE} />}
            name={t('chats.info.members', { count: count + 1 })}
            detail={t('chats.group.withPeople', {
              names: listOf(chosen.map(({ displayName }) => displayName)),
            })}
          />
          <FormField name="title" label={t('chats.group.name')} autoFocus />
        </Screen>
      ) : (
        <Screen
          title={t('chats.newGroup')}
          footer={
            <Button
              label={count > 0 ? t('chats.group.nextWithCount', { count }) : t('chats.group.next')}
              disabled={count === 0}
              onPress={() => setNaming(true)}
            />
          }
        >
          <PeoplePicker chosen={chosen} onChange={setChosen} limit={MAX_CHAT_MEMBERS - 1} />
        </Screen>
      )}
    </Form>
  );
}
