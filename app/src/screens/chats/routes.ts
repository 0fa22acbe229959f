import type { ScreenList, ScreenProps } from '../../navigation/screenList';
import { AddMembersScreen } from './AddMembersScreen';
import { BroadcastScreen } from './BroadcastScreen';
import { ChatInfoScreen } from './ChatInfoScreen';
import { ConversationScreen } from './ConversationScreen';
import { NewChatScreen } from './NewChatScreen';
import { NewGroupScreen } from './NewGroupScreen';
import { RetentionScreen } from './RetentionScreen';

export type ChatScreenProps = ScreenProps<{ chatId: string }>;

export type ChatRoutes = {
  Conversation: { chatId: string };
  ChatInfo: { chatId: string };
  Retention: { chatId: string };
  AddMembers: { chatId: string };
  NewChat: undefined;
  NewGroup: undefined;
  Broadcast: undefined;
};

export const CHAT_SCREENS: ScreenList<ChatRoutes> = {
  Conversation: { component: ConversationScreen },
  ChatInfo: { component: ChatInfoScreen },
  Retention: { component: RetentionScreen },
  AddMembers: { component: AddMembersScreen },
  NewChat: { component: NewChatScreen },
  NewGroup: { component: NewGroupScreen },
  Broadcast: { component: BroadcastScreen },
};
