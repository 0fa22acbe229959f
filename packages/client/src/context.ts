import type { LocalDevice, Primitives } from '@bulkhead/crypto';
import type { Origin } from '@bulkhead/protocol/payloads';
import type { Membership } from '@bulkhead/protocol/workspace';
import type { Api } from './connection/api.ts';
import type { Connection } from './connection/connection.ts';
import type { EngineEvent } from './engineInterface.ts';
import type { Lifetime } from './lifetime.ts';
import type { Emitter, Observable } from './observable.ts';
import type { Platform } from './platform.ts';
import type { Store } from './store/store.ts';
import type { ServerClock } from './time/serverClock.ts';

/** This device and the account that it belongs to. */
export interface Self extends Origin {
  device: LocalDevice;
}

/** What lives as long as the engine. */
export interface Core {
  platform: Platform;
  primitives: Primitives;
  store: Store;
  api: Api;
  time: ServerClock;
  events: Emitter<EngineEvent>;
}

/** What lives from sign-in to sign-out. */
export interface Context extends Core {
  me: Self;
  membership: Observable<Membership>;
  connection: Connection;
  lifetime: Lifetime;
}
