import type { ChatDetail } from '@bulkhead/client';
import { MAX_CHAT_MEMBERS } from '@bulkhead/protocol/limits/messages';
import Crown from 'lucide-react-native/icons/crown';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useConfirm } from '../../context/PromptContext';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { authorOf } from '../../utils/chatText';
import { nameOf } from '../../utils/names';
import { Avatar } from '../Avatar';
import { Tag } from '../Badge';
import { IconDisc } from '../Icon';
import { Row } from '../Row';
import { Section } from '../Section';
import { Sheet } from '../Sheet';

type Member = ChatDetail['members'][number];

export function MemberList({ chat }: { chat: ChatDetail }): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const { me } = useMembership();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [chosen, setChosen] = useState<Member | null>(null);
  const mayAdd =
    chat.iAmManager && chat.readOnly === null && chat.members.length < MAX_CHAT_MEMBERS;

  const view = ({ id }: Member): void => navigation.navigate('Contact', { userId: id });
  const promote = useAction(({ id }: Member) => engine.chats.makeManager(chat.id, id));
  const remove = useAction(async (member: Member) => {
    const confirmed = await confirm({
      title: t('chats.info.removeTitle', { name: nameOf(member) }),
      text: t('chats.info.removeText'),
      confirmLabel: t('common.remove'),
      icon: UserMinus,
      danger: true,
    });
    if (confirmed) await engine.chats.removeMember(chat.id, member.id);
  });
  const withChosen = (act: (member: Member) => void) => (): void => {
    setChosen(null);
    if (chosen) act(chosen);
  };

  return (
    <>
      <Section title={t('chats.info.members', { count: chat.members.length })}>
        {mayAdd && (
          <Row
            label={t('chats.info.add')}
            leading={<IconDisc glyph={UserPlus} size={44} />}
            onPress={() => navigation.navigate('AddMembers', { chatId: chat.id })}
          />
        )}
        {chat.members.map((member) => (
          <Row
            key={member.id}
            label={authorOf(member, me.id)}
            hint={member.verified ? t('contacts.safety.verified') : undefined}
            leading={<Avatar name={nameOf(member)} />}
            trailing={member.manager ? <Tag label={t('chats.info.manager')} /> : null}
            onPress={
              member.id === me.id
                ? undefined
                : () => (chat.iAmManager ? setChosen(member) : view(member))
            }
          />
        ))}
      </Section>
      {chosen && (
        <Sheet title={nameOf(chosen)} onClose={() => setChosen(null)}>
          <Row icon={User} label={t('chats.info.viewContact')} onPress={withChosen(view)} />
          {!chosen.manager && (
            <Row
              icon={Crown}
              label={t('chats.info.makeManager')}
              trailing={null}
              onPress={withChosen(promote.run)}
            />
          )}
          <Row
            danger
            icon={UserMinus}
            label={t('chats.info.remove')}
            onPress={withChosen(remove.run)}
          />
        </Sheet>
      )}
    </>
  );
}
