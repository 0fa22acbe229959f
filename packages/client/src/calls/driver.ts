/** Feeds the machine one event at a time and carries out its effects. It decides nothing. */
import { callEvent } from '@bulkhead/protocol/calls';
import type { Frame } from '@bulkhead/protocol/framing';
import type { CallHost } from '../callHost.ts';
import { reportUnlessExpected } from './failures.ts';
import type { CallHistory } from './history.ts';
import {
  INITIAL_STATE,
  type Effect,
  type EndReason,
  type MachineEvent,
  type MachineState,
} from './machine/state.ts';
import { needsTicks, step } from './machine/step.ts';
import type { CallMedia } from './media/index.ts';
import { MeshKeeper } from './meshKeeper.ts';
import { sendRequest } from './requests.ts';
import { SignalPost } from './signalPost.ts';

const TICK_MS = 500;

export interface DriverListener {
  /** Comes before the state in which the call is gone. */
  onEnded(reason: EndReason): void;
  onState(state: MachineState): void;
}

export class CallDriver {
  readonly #host: CallHost;
  readonly #media: CallMedia;
  readonly #history: CallHistory;
  readonly #listener: DriverListener;
  readonly #mesh: MeshKeeper;
  readonly #post: SignalPost;
  readonly #queue: MachineEvent[] = [];
  #state = INITIAL_STATE;
  #cancelTick: (() => void) | null = null;
  #stopped = false;

  constructor(host: CallHost, media: CallMedia, history: CallHistory, listener: DriverListener) {
    this.#host = host;
    this.#media = media;
    this.#history = history;
    this.#listener = listener;
    this.#mesh = new MeshKeeper(host, media, this.dispatch);
    this.#post = new SignalPost(host);
  }

  /** An event raised while another is being handled waits its turn. */
  readonly dispatch = (event: MachineEvent): void => {
    if (this.#stopped || this.#queue.push(event) > 1) return;
    for (let next = this.#queue[0]; next; next = this.#queue[0]) {
      try {
        this.#handle(next);
      } catch (error) {
        this.#host.reportFault(error);
      }
      this.#queue.shift();
    }
  };

  readonly hearFrame = (frame: Frame): void => {
    const { data } = callEvent.safeParse(frame);
    if (data?.event === 'call.state') this.dispatch({ type: 'state', call: data.call });
    else if (data && data.callId === this.#state.session?.callId) {
      const { callId, userId, deviceId, ciphertext } = data;
      this.#post.receive(callId, { userId, deviceId }, ciphertext, (heard) =>
        this.dispatch({ type: 'signal', callId, ...heard }),
      );
    }
  };

  stop(): void {
    this.#stopped = true;
    this.#cancelTick?.();
    this.#mesh.close();
  }

  #handle(event: MachineEvent): void {
    const host = this.#host;
    const { state, effects } = step(this.#state, event, {
      me: host.me,
      now: host.clock.monotonic(),
      newId: () => host.newId(),
      chatMemberIds: (chatId) => host.chatMemberIds(chatId),
    });
    this.#state = state;
    if (needsTicks(state)) this.#cancelTick ??= this.#media.device.startTimer(TICK_MS, this.#tick);
    // A signal may be the first news of its link. What the mesh says in return queues behind
    // these effects, so a welcome leaves before the offer that depends on it.
    this.#mesh.follow(state);
    for (const effect of effects) this.#perform(effect);
    this.#listener.onState(state);
  }

  readonly #tick = (): void => {
    this.#cancelTick = null;
    this.dispatch({ type: 'tick' });
  };

  #perform(effect: Effect): void {
    switch (effect.type) {
      case 'request':
        return this.#inBackground(
          sendRequest(this.#host, effect.request).then((event) => {
            if (event) this.dispatch(event);
          }),
        );
      case 'signal':
        return this.#post.send(effect.callId, effect.to, effect.signal);
      case 'deliver':
        return this.#mesh.deliver(effect.deviceId, effect.body);
      case 'record':
        return this.#inBackground(this.#history.save([effect.record]));
      case 'fetch_history':
        return this.#inBackground(this.#history.fetch());
      case 'ended':
        return this.#listener.onEnded(effect.reason);
    }
  }

  #inBackground(work: Promise<void>): void {
    work.catch((error: unknown) => {
      if (!this.#stopped) reportUnlessExpected(this.#host)(error);
    });
  }
}
