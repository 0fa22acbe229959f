import { useEngine } from '../context/EngineContext';
import { useAction } from './useAction';
import { useOpenChat } from './useAppNavigation';

type Person = { id: string; displayName: string };

export function useMessagePerson(): (person: Person) => void {
  const engine = useEngine();
  const openChat = useOpenChat();
  return useAction(async (person: Person) => openChat(await engine.chats.openDirect(person))).run;
}
