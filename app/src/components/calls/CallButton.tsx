import type { ChatDetail } from '@bulkhead/client/views';
import { MAX_CALL_PEOPLE } from '@bulkhead/protocol/limits/calls';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useObservable } from '../../hooks/useObservable';
import { IconButton } from '../IconButton';
import { JoinButton } from './JoinButton';
import { RingMembersSheet } from './RingSheets';
import { useStartCall } from './useCalls';

/** In a conversation's header: calls the chat, or joins the conference that is going on in it. */
export function CallButton({ chat }: { chat: ChatDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { calls } = useEngine();
  const { me } = useMembership();
  const startCall = useStartCall();
  const ongoing = useObservable(calls.ongoing).find(({ chatId }) => chatId === chat.id);
  const [picking, setPicking] = useState(false);
  const others = chat.members.filter(({ id }) => id !== me.id);
  if (chat.type === 'broadcast' || chat.readOnly !== null || others.length === 0) return null;
  if (ongoing && chat.type === 'group') return <JoinButton callId={ongoing.callId} />;

  const otherIds = others.map(({ id }) => id);
  return (
    <>
      <IconButton
        kind="onBrand"
        icon={Phone}
        label={t(chat.type === 'group' ? 'calls.startConference' : 'calls.call')}
        onPress={() =>
          others.length < MAX_CALL_PEOPLE ? startCall(otherIds, chat.id) : setPicking(true)
        }
      />
      {picking && (
        <RingMembersSheet
          members={others}
          onRing={(userIds) => calls.start(userIds, chat.id)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
