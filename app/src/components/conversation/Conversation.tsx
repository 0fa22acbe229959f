import type { ChatDetail, MessageView, ThreadView } from '@bulkhead/client';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useOnScreen } from '../../hooks/useOnScreen';
import { useCaptureReports } from '../../services/capture/useCaptureReports';
import { KeyboardAvoidingView } from '../../services/platform/keyboard';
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

/** By key, so that text which expires or is deleted leaves whatever shows it. */
function useChosenMessage(
  thread: ThreadView,
): [MessageView | undefined, (key: string | null) => void] {
  const [chosenKey, choose] = useState<string | null>(null);
  const chosen = useSyncExternalStore(thread.subscribe, () =>
    thread.get().messages.find(({ key, content }) => key === chosenKey && content.type === 'text'),
  );
  return [chosen, choose];
}

interface OpenProps extends Props {
  chat: ChatDetail;
  thread: ThreadView;
}

function OpenConversation({ chat, thread, onBack }: OpenProps): ReactElement {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [replyTo, setReplyKey] = useChosenMessage(thread);
  const [pressed, setPressedKey] = useChosenMessage(thread);
  const writable = chat.readOnly === null && chat.type !== 'broadcast';
  const onReply = writable ? setReplyKey : undefined;
  const endReply = useCallback(() => setReplyKey(null), [setReplyKey]);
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
  const thread = useMemo(() => engine.chats.thread(chatId), [engine, chatId]);
  // Watched from out here too, so that the messages are read while the chat's details are.
  useEffect(() => thread.subscribe(() => undefined), [thread]);
  return (
    <WithChat chatId={chatId}>
      {(chat) => <OpenConversation chat={chat} thread={thread} onBack={onBack} />}
    </WithChat>
  );
}
