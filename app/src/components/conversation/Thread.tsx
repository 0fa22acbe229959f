import type { MessageView, Thread as ThreadState } from '@bulkhead/client';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GiftedChat, type IMessage } from 'react-native-gifted-chat';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { LoadingState } from '../States';
import { Text } from '../Text';
import { MessageRow, type RowActions } from './MessageRow';
import { SwipeArea } from './SwipeToReply';

/** Scrolled further back than this, the way down is offered. */
const FAR_FROM_LATEST = 400;

interface Entry extends IMessage {
  view: MessageView;
  earlier: MessageView | undefined;
}

type ShellProps = ComponentProps<typeof GiftedChat<Entry>>;

const nothing = (): null => null;

interface Props extends RowActions {
  thread: ThreadState;
  showsSenders: boolean;
  onLoadEarlier: () => void;
}

/** Gifted Chat is only the list. The rows, the composer and the keyboard are handled outside it. */
export function Thread({ thread, onLoadEarlier, onReply, ...row }: Props): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const list: NonNullable<ShellProps['messagesContainerRef']> = useRef(null as never);
  const offset = useRef(0);
  const [farBack, setFarBack] = useState(false);
  const { messages, hasEarlier, status } = thread;
  const entries = useMemo(
    () =>
      messages.map((view, index): Entry => ({
        _id: view.key,
        text: '',
        createdAt: 0,
        user: { _id: view.sender?.id ?? '' },
        view,
        earlier: messages[index + 1],
      })),
    [messages],
  );

  const justWritten = messages[0]?.state === 'sending' ? messages[0].key : null;
  useEffect(() => {
    if (justWritten && offset.current > 0)
      list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  const top =
    hasEarlier || status === 'loading' ? (
      <LoadingState />
    ) : (
      <View style={tw`max-w-80 items-center gap-1.5 self-center px-4 pt-6`}>
        <Icon glyph={Lock} size={16} color="muted" />
        <Text variant="hint" color="muted" style={tw`text-center`}>
          {t('conversation.intro')}
        </Text>
      </View>
    );

  return (
    <SwipeArea onReply={onReply}>
      <GiftedChat<Entry>
        messages={entries}
        messagesContainerRef={list}
        renderInputToolbar={nothing}
        renderFooter={nothing}
        isDayAnimationEnabled={false}
        keyboardAvoidingViewProps={{ enabled: false }}
        listProps={{
          contentContainerStyle: tw`w-full max-w-thread self-center py-2`,
          renderItem: ({ item }) => (
            <MessageRow {...row} message={item.view} earlier={item.earlier} />
          ),
          ListFooterComponent: top,
          initialNumToRender: 10,
          maxToRenderPerBatch: 3,
          windowSize: 4,
          onEndReached: hasEarlier ? onLoadEarlier : undefined,
          onEndReachedThreshold: 2,
          onScroll: (event: unknown) => {
            offset.current = (event as { contentOffset: { y: number } }).contentOffset.y;
            setFarBack(offset.current > FAR_FROM_LATEST);
          },
        }}
      />
      {farBack && (
        <View style={tw`absolute bottom-3 right-3`}>
          <IconButton
            kind="disc"
            icon={ChevronDown}
            label={t('conversation.toLatest')}
            onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </SwipeArea>
  );
}
