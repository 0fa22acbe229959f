import type { ChatDetail, Thread as ThreadState } from '@bulkhead/client';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useObservable } from '../../hooks/useObservable';
import { useOnScreen } from '../../hooks/useOnScreen';
import { useCaptureReports } from '../../services/capture/useCaptureReports';
import { ConnectionBanner } from '../ConnectionBanner';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { MessageActions } from './MessageActions';
import { ReadOnlyBar } from './ReadOnlyBar';
import { Thread } from './Thread';
import { TrustWarnings } from './TrustWarnings';
import { WithChat } from './WithChat';

interface Props {
  /** Missing in the second pane of a wide window. */
  onBack?: () => void;
}

function useMarkRead({ id, unread }: ChatDetail): void {
  const engine = useEngine();
  const toast = useToast();
  const onScreen = useOnScreen();
  useEffect(() => {
    if (onScreen && unread > 0) engine.chats.markRead(id).catch(toast.error);
  }, [engine, toast, id, unread, onScreen]);
}

interface OpenProps extends Props {
  chat: ChatDetail;
  thread: ThreadState;
  onLoadEarlier: () => void;
}

function OpenConversation({ chat, thread, onLoadEarlier, onBack }: OpenProps): ReactElement {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  // Keys rather than messages, so that text which expires or is deleted leaves these too.
  const [replyKey, setReplyKey] = useState<string | null>(null);
  const [pressedKey, setPressedKey] = useState<string | null>(null);
  const [replyTo, pressed] = [replyKey, pressedKey].map((wanted) =>
    wanted
      ? thread.messages.find(({ key, content }) => key === wanted && content.type === 'text')
      : undefined,
  );
  const writable = chat.readOnly === null && chat.type !== 'broadcast';
  const onReply = writable ? setReplyKey : undefined;
  const endReply = useCallback(() => setReplyKey(null), []);
  useMarkRead(chat);
  useCaptureReports(chat.id);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={tw`flex-1 bg-ground`}
    >
      <ConversationHeader chat={chat} onBack={onBack} />
      {onBack && <ConnectionBanner />}
      <TrustWarnings chat={chat} />
      <Thread
        thread={thread}
        showsSenders={chat.type === 'group'}
        onLoadEarlier={onLoadEarlier}
        onReply={onReply}
        onOptions={setPressedKey}
      />
      <View style={[tw`border-t border-divider bg-page`, { paddingBottom: bottom }]}>
        <View style={tw`w-full max-w-thread self-center`}>
          {writable ? (
            <Composer chatId={chat.id} replyTo={replyTo} onReplyDone={endReply} />
          ) : (
            <ReadOnlyBar chat={chat} />
          )}
        </View>
      </View>
      {pressed && (
        <MessageActions message={pressed} onReply={onReply} onClose={() => setPressedKey(null)} />
      )}
    </KeyboardAvoidingView>
  );
}

export function Conversation({ chatId, onBack }: Props & { chatId: string }): ReactElement {
  const engine = useEngine();
  // Watched out here, so that the messages are read while the chat's details are.
  const view = useMemo(() => engine.chats.thread(chatId), [engine, chatId]);
  const thread = useObservable(view);
  return (
    <WithChat chatId={chatId}>
      {(chat) => (
        <OpenConversation
          chat={chat}
          thread={thread}
          onLoadEarlier={() => view.loadEarlier()}
          onBack={onBack}
        />
      )}
    </WithChat>
  );
}
