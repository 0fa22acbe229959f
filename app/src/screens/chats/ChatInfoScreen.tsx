import type { ChatDetail } from '@bulkhead/client';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatAvatar } from '../../components/chatList/ChatAvatar';
import { WithChat } from '../../components/conversation/WithChat';
import { MemberList } from '../../components/profile/MemberList';
import { PROFILE_AVATAR_SIZE, ProfileHeading } from '../../components/profile/ProfileHeading';
import { RenameSheet } from '../../components/profile/RenameSheet';
import { SafetyRow } from '../../components/profile/SafetyRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useConfirm } from '../../context/PromptContext';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isMyChannel, titleOf } from '../../utils/chatText';
import { retentionLabel } from '../../utils/time';
import { chatTitleRule } from '../../utils/validation';
import type { ChatScreenProps } from './routes';

function ChatInfo({ chat }: { chat: ChatDetail }): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const { me } = useMembership();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [renaming, setRenaming] = useState(false);
  const { id: chatId, peerId, type } = chat;
  const mayChange = chat.readOnly === null;

  const leave = useAction(async () => {
    const confirmed = await confirm({
      title: t('chats.info.leaveTitle'),
      text: t('chats.info.leaveText'),
      confirmLabel: t('chats.info.leaveConfirm'),
      icon: LogOut,
      danger: true,
    });
    if (!confirmed) return;
    await engine.chats.leave(chatId);
    navigation.goBack();
  });

  return (
    <Screen title={t('chats.info.title')} layout="sections">
      <ProfileHeading
        avatar={<ChatAvatar chat={chat} size={PROFILE_AVATAR_SIZE} />}
        name={titleOf(chat, me.id)}
        detail={t(type === 'broadcast' ? 'conversation.channel' : 'conversation.encrypted')}
      />
      <Section>
        {chat.iAmManager && mayChange && type === 'group' && (
          <Row icon={Pencil} label={t('chats.info.rename')} onPress={() => setRenaming(true)} />
        )}
        <Row
          icon={Timer}
          label={t('chats.retention.title')}
          value={retentionLabel(chat.retentionSeconds)}
          onPress={
            mayChange && type !== 'broadcast'
              ? () => navigation.navigate('Retention', { chatId })
              : undefined
          }
        />
        {peerId && !isMyChannel(chat, me.id) && <SafetyRow userId={peerId} />}
        {peerId && type === 'direct' && mayChange && (
          <Row
            icon={User}
            label={t('chats.info.viewContact')}
            onPress={() => navigation.navigate('Contact', { userId: peerId })}
          />
        )}
      </Section>
      {type === 'group' && chat.readOnly !== 'left' && (
        <>
          <MemberList chat={chat} />
          <Section>
            <Row danger icon={LogOut} label={t('chats.info.leave')} onPress={leave.run} />
          </Section>
        </>
      )}
      {renaming && (
        <RenameSheet
          title={t('chats.info.rename')}
          label={t('chats.group.name')}
          current={chat.title ?? ''}
          rule={chatTitleRule}
          onSave={(title) => engine.chats.rename(chatId, title)}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}

export const ChatInfoScreen = ({ route }: ChatScreenProps): ReactElement => (
  <WithChat chatId={route.params.chatId}>{(chat) => <ChatInfo chat={chat} />}</WithChat>
);
