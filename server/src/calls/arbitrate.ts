import type { Write } from '../database/write.ts';
import { sendLive } from '../socket/live.ts';
import type { Organisation } from '../walls/organisation.ts';
import { saveHistory } from './history.ts';
import { loadCalls, storeCalls, type CallScope } from './store.ts';
import { Switchboard } from './switchboard.ts';

/**
 * Loads the calls in scope, lets `decide` change them, stores the result and tells everyone
 * concerned once it commits. The workspace's write makes it the only decision under way.
 */
export async function arbitrate<Result>(
  write: Write,
  organisation: Organisation,
  scope: CallScope,
  decide: (switchboard: Switchboard) => Result | Promise<Result>,
): Promise<{ result: Result; switchboard: Switchboard }> {
  const switchboard = new Switchboard(await loadCalls(write, scope), organisation, write.now);
  const result = await decide(switchboard);
  const changes = switchboard.finish();
  await storeCalls(write, changes);
  await saveHistory(write, organisation, changes.announcements);
  for (const { userId, state, ringing } of changes.announcements) {
    const audience = { userIds: [userId] };
    sendLive(write, audience, { event: 'call.state', call: state });
    if (ringing === null) continue;
    sendLive(write, audience, {
      event: 'wake',
      reason: ringing === 'started' ? 'call' : 'call_ended',
    });
  }
  return { result, switchboard };
}
