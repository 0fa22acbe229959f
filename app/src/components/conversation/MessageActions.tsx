import type { MessageView } from '@bulkhead/client';
import Copy from 'lucide-react-native/icons/copy';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useConfirm } from '../../context/PromptContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useCopy } from '../../hooks/useCopy';
import { t } from '../../translations';
import { authorOf, excerptOf } from '../../utils/chatText';
import { mayDeleteForEveryone } from '../../utils/rights';
import { dayAndTime } from '../../utils/time';
import { ActionTile } from '../ActionTile';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Excerpt } from './Excerpt';
import type { RowActions } from './MessageRow';

interface Props {
  message: MessageView;
  onReply: RowActions['onReply'];
  onClose: () => void;
}

export function MessageActions({ message, onReply, onClose }: Props): ReactElement {
  const { tw } = useTheme();
  const engine = useEngine();
  const membership = useMembership();
  const confirm = useConfirm();
  const toast = useToast();
  const copy = useCopy();
  const { key, content, state } = message;
  const text = content.type === 'text' ? content.text : '';
  const unsent = state === 'sending' || state === 'failed';
  const myId = membership.me.id;

  const closing = (work: () => unknown) => (): void => {
    onClose();
    Promise.resolve().then(work).catch(toast.error);
  };
  const deleteForEveryone = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t('conversation.message.deleteTitle'),
      text: t(
        message.mine ? 'conversation.message.deleteText' : 'conversation.message.deleteAsAdminText',
      ),
      confirmLabel: t('conversation.message.deleteConfirm'),
      icon: Trash,
      danger: true,
    });
    if (confirmed) await engine.chats.deleteForEveryone(key);
  };

  return (
    <Sheet title={t('conversation.message.options')} layout="form" onClose={onClose}>
      <Excerpt
        heading={`${authorOf(message.sender, myId)} · ${dayAndTime(message.sentAt, engine.now())}`}
        text={excerptOf(message, myId)}
      />
      {message.sentTo && (
        <Text variant="detail" color="muted">
          {t('conversation.message.sentTo', { groups: message.sentTo.join(', ') })}
        </Text>
      )}
      <View style={tw`flex-row justify-center gap-2`}>
        {onReply && !unsent && (
          <ActionTile
            icon={Reply}
            label={t('conversation.message.reply')}
            onPress={closing(() => onReply(key))}
          />
        )}
        {text !== '' && (
          <ActionTile
            icon={Copy}
            label={t('conversation.message.copy')}
            onPress={closing(() => copy(text))}
          />
        )}
        {unsent && (
          <ActionTile
            danger
            icon={Trash}
            label={t('conversation.message.discard')}
            onPress={closing(() => engine.chats.discard(key))}
          />
        )}
        {!unsent && mayDeleteForEveryone(message, membership) && (
          <ActionTile
            danger
            icon={Trash}
            label={t('conversation.message.delete')}
            onPress={closing(deleteForEveryone)}
          />
        )}
      </View>
    </Sheet>
  );
}
