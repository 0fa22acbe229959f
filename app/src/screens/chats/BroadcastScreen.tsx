import { broadcastChatIdOf } from '@bulkhead/protocol/chatId';
import { listBroadcastTargets, type BroadcastTarget } from '@bulkhead/protocol/directory';
import { MAX_MESSAGE_CHARACTERS } from '@bulkhead/protocol/limits/messages';
import { useField, useFormikContext } from 'formik';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { array, object } from 'yup';
import { Banner } from '../../components/Banner';
import { Form, FormField, KeepTyped, SubmitButton } from '../../components/Form';
import { Loaded } from '../../components/Loaded';
import { CheckRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/States';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useOpenChat } from '../../hooks/useAppNavigation';
import { useEndpoint } from '../../hooks/useEndpoint';
import { requiredText, tooLong } from '../../utils/validation';

const BLANK = { groupIds: [] as string[], text: '' };

function Targets({ groups }: { groups: BroadcastTarget[] }): ReactElement {
  const { t } = useTranslation();
  const [{ value: chosenIds }, , { setValue }] = useField<string[]>('groupIds');
  if (groups.length === 0) {
    return (
      <EmptyState title={t('chats.broadcast.noGroups')} text={t('chats.broadcast.noGroupsHint')} />
    );
  }
  return (
    <Section title={t('chats.broadcast.groups')}>
      {groups.map(({ id, name, recipientCount }) => (
        <CheckRow
          key={id}
          label={name}
          hint={t('common.people', { count: recipientCount })}
          checked={chosenIds.includes(id)}
          onChange={(checked) =>
            void setValue(checked ? [...chosenIds, id] : chosenIds.filter((other) => other !== id))
          }
        />
      ))}
    </Section>
  );
}

function Footer(): ReactElement {
  const { t } = useTranslation();
  const { errors, submitCount } = useFormikContext<typeof BLANK>();
  return (
    <>
      {submitCount > 0 && errors.groupIds && (
        <Banner tone="danger" text={t('chats.broadcast.chooseGroup')} />
      )}
      <SubmitButton icon={Megaphone} label={t('chats.broadcast.send')} />
    </>
  );
}

const RULES = object({
  groupIds: array().min(1),
  text: requiredText((text) => tooLong(text, MAX_MESSAGE_CHARACTERS)),
});

export function BroadcastScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const engine = useEngine();
  const { me } = useMembership();
  const openChat = useOpenChat();
  const targets = useEndpoint(listBroadcastTargets, {});

  const send = async ({ groupIds, text }: typeof BLANK): Promise<void> => {
    const chosen = targets.data?.groups.filter(({ id }) => groupIds.includes(id));
    const names = chosen?.map(({ name }) => name);
    await engine.chats.broadcast(groupIds, text.trim(), names);
    openChat(broadcastChatIdOf(me.id));
  };

  return (
    <Form initialValues={BLANK} validationSchema={RULES} onSubmit={send}>
      <Screen title={t('chats.broadcast.title')} layout="sections" footer={<Footer />}>
        <KeepTyped />
        <View style={tw`mx-3 mt-4 rounded-2xl border border-divider bg-card p-4`}>
          <FormField
            name="text"
            label={t('chats.broadcast.message')}
            hint={t('chats.broadcast.explanation')}
            multiline
          />
        </View>
        <Loaded query={targets}>{({ groups }) => <Targets groups={groups} />}</Loaded>
      </Screen>
    </Form>
  );
}
