import type { Contact } from '@bulkhead/protocol/directory';
import { MAX_CHAT_MEMBERS } from '@bulkhead/protocol/limits/messages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WithChat } from '../../components/conversation/WithChat';
import { Form, SubmitButton } from '../../components/Form';
import { PeoplePicker } from '../../components/PeoplePicker';
import { Screen } from '../../components/Screen';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ChatScreenProps } from './routes';

export function AddMembersScreen({ route: { params } }: ChatScreenProps): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const { me } = useMembership();
  const navigation = useAppNavigation();
  const [chosen, setChosen] = useState<Contact[]>([]);
  const count = chosen.length;

  const add = async (): Promise<void> => {
    await engine.chats.addMembers(
      params.chatId,
      chosen.map(({ id }) => id),
    );
    navigation.goBack();
  };

  return (
    <WithChat chatId={params.chatId}>
      {({ members }) => (
        <Screen
          title={t('chats.info.add')}
          footer={
            <Form initialValues={{}} onSubmit={add}>
              <SubmitButton
                label={t('chats.info.addWithCount', { count })}
                disabled={count === 0}
              />
            </Form>
          }
        >
          <PeoplePicker
            chosen={chosen}
            onChange={setChosen}
            limit={MAX_CHAT_MEMBERS - members.length}
            presentIds={members.map(({ id }) => id).filter((id) => id !== me.id)}
          />
        </Screen>
      )}
    </WithChat>
  );
}
