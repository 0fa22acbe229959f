import { createAccountApi } from './account/accountApi.ts';
import { AccountKeeper } from './account/keeper.ts';
import { Api } from './connection/api.ts';
import type { Core } from './context.ts';
import type { Engine, EngineEvent } from './engineInterface.ts';
import { Emitter } from './observable.ts';
import type { Platform } from './platform.ts';
import type { SignedIn } from './signedIn.ts';
import { openStore } from './store/openStore.ts';
import { ServerClock } from './time/serverClock.ts';

/** Resolves once the store is open and expired messages are gone. It does not wait for the server. */
export async function openEngine(platform: Platform): Promise<Engine> {
  const store = await openStore(platform);
  const time = await ServerClock.load(store, platform.clock);
  const events = new Emitter<EngineEvent>();
  const api: Api = new Api(
    () => ({
      baseUrl: keeper.session?.serverBaseUrl ?? keeper.record.workspace?.serverBaseUrl ?? '',
      token: keeper.session?.token ?? null,
    }),
    (code, token) => void keeper.ended(code, token).catch((error) => platform.reportFault(error)),
  );
  const core: Core = { platform, primitives: platform.primitives, store, api, time, events };
  const keeper = new AccountKeeper(core);
  await keeper.open();

  function signedIn(): SignedIn {
    if (!keeper.signedIn) throw new Error('Nobody has signed in on this device.');
    return keeper.signedIn;
  }

  return {
    account: createAccountApi(core, keeper),
    connection: keeper.connection,
    api,
    get chats() {
      return signedIn().chats;
    },
    get people() {
      return signedIn().people;
    },
    get devices() {
      return signedIn().devices;
    },
    get calls() {
      return signedIn().calls;
    },
    get attachments() {
      return signedIn().attachments;
    },
    onEvent: events.subscribe,
    now: () => time.now(),
    reconnect: () => void keeper.signedIn?.connection.probe(),
    async close() {
      await keeper.close();
      await store.close();
    },
  };
}
