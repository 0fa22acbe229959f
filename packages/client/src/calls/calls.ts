/** Calls as the screens and the phone see them: things to observe, and things to do. */
import { addToCall } from '@bulkhead/protocol/calls';
import { directChatIdOf } from '@bulkhead/protocol/chatId';
import { Refusal } from '@bulkhead/protocol/errors';
import { RING_TIMEOUT_MS } from '@bulkhead/protocol/limits/calls';
import type { CallHost } from '../callHost.ts';
import { UntrustedKeys } from '../errors.ts';
import { Signal, type Observable } from '../observable.ts';
import { CallDriver } from './driver.ts';
import { reportUnlessExpected } from './failures.ts';
import { KeyWatch } from './keyWatch.ts';
import { CallHistory } from './history.ts';
import type { EndReason, MachineState } from './machine/state.ts';
import type { AudioRoute, CallMedia, DeviceEvent, DevicePhase } from './media/index.ts';
import {
  callViewOf,
  ongoingCallsOf,
  type AudioRoutes,
  type CallObstacle,
  type CallView,
  type EndedCall,
  type HistoryEntry,
  type OngoingCall,
} from './views.ts';

function setIfChanged<Value>(signal: Signal<Value>, value: Value): void {
  if (JSON.stringify(signal.get()) !== JSON.stringify(value)) signal.set(value);
}

export class Calls {
  readonly #current = new Signal<CallView | null>(null);
  readonly #ended = new Signal<EndedCall | null>(null);
  readonly #obstacle = new Signal<CallObstacle | null>(null);
  readonly #ongoing = new Signal<readonly OngoingCall[]>([]);
  readonly #routes = new Signal<AudioRoutes | null>(null);
  readonly #phase = new Signal<DevicePhase>({ kind: 'idle' });

  /** The call that rings here, or that this device is in. */
  readonly current: Observable<CallView | null> = this.#current;
  /** How the last call ended, unless I hung up, until it is dismissed or another begins. */
  readonly ended: Observable<EndedCall | null> = this.#ended;
  readonly obstacle: Observable<CallObstacle | null> = this.#obstacle;
  readonly ongoing: Observable<readonly OngoingCall[]> = this.#ongoing;
  readonly routes: Observable<AudioRoutes | null> = this.#routes;
  /** Newest first. Null until it has been read. */
  readonly history: Observable<readonly HistoryEntry[] | null>;

  readonly #host: CallHost;
  readonly #media: CallMedia;
  readonly #history: CallHistory;
  readonly #driver: CallDriver;
  readonly #keys: KeyWatch;
  #machineView: CallView | null = null;
  #hangUps = 0;
  readonly #subscriptions: (() => void)[];
  /** Pressed on the notification while the app was starting, before the call showed here. */
  #earlyAction: { event: DeviceEvent & { kind: 'action' }; until: number } | null = null;

  constructor(host: CallHost, media: CallMedia) {
    this.#host = host;
    this.#media = media;
    this.#keys = new KeyWatch(host, () => this.#showCurrent());
    this.#history = new CallHistory(host);
    this.history = this.#history.entries;
    this.#driver = new CallDriver(host, media, this.#history, {
      onEnded: (reason) => this.#showEnd(reason),
      onState: (state) => this.#show(state),
    });
    const followConnection = (): void =>
      this.#driver.dispatch({ type: 'connection', online: this.#isOnline() });
    this.#subscriptions = [
      () => this.#keys.follow([]),
      host.onFrame(this.#driver.hearFrame),
      host.connection.subscribe(followConnection),
      media.device.subscribe((event) => this.#hearDevice(event)),
      this.#phase.subscribe(() => media.device.present(this.#phase.get())),
    ];
    this.#history.load().catch(reportUnlessExpected(host));
    followConnection();
  }

  /**
   * Rings those people. A call to one person belongs to our direct chat unless `chatId` names
   * another. What stands in the way shows in `obstacle`, and a refusal in `ended`.
   */
  async start(userIds: readonly string[], chatId: string | null = null): Promise<void> {
    const [firstId] = userIds;
    if (firstId === undefined) return;
    if (this.#findHeld(userIds)) return this.#obstacle.set('untrusted_keys');
    const roster = await this.#host.rosterOf(chatId);
    if (!(await this.#mayTalk())) return;
    const directId = userIds.length === 1 ? directChatIdOf(this.#host.me.userId, firstId) : null;
    const isMyChat = chatId !== null && this.#host.chatMemberIds(chatId) !== null;
    this.#driver.dispatch({ type: 'dial', chatId: isMyChat ? chatId : directId, userIds, roster });
  }

  /** Answers the call that rings, or joins one of `ongoing`. */
  async accept(callId: string): Promise<void> {
    if (this.#current.get()?.callId === callId && this.#isInCall()) return;
    const ongoing = this.#ongoing.get().find((call) => call.callId === callId);
    const hangUps = this.#hangUps;
    const roster = await this.#host.rosterOf(ongoing?.chatId ?? null);
    // The member can still decline while the system asks about the microphone.
    if (!(await this.#mayTalk()) || hangUps !== this.#hangUps) return;
    this.#driver.dispatch({ type: 'accept', callId, roster });
  }

  /** Declines, cancels or leaves. */
  hangUp(): void {
    this.#hangUps += 1;
    this.#driver.dispatch({ type: 'hang_up' });
  }

  /** Rejects with `call_full`, `members_in_conflict` or `forbidden`, and the call goes on. */
  async add(userIds: readonly string[]): Promise<void> {
    const call = this.#current.get();
    if (!call) return;
    // Until a participant has welcomed this device, it could not vouch for anyone.
    if (call.status === 'connecting') throw new Refusal('unavailable');
    const heldId = this.#findHeld(userIds);
    if (heldId) throw new UntrustedKeys(heldId, 'held');
    this.#driver.dispatch({ type: 'invite', userIds });
    await this.#host.request(addToCall, { callId: call.callId, userIds: [...userIds] });
  }

  setMuted(muted: boolean): void {
    this.#driver.dispatch({ type: 'mute', muted });
  }

  selectRoute(route: AudioRoute): void {
    this.#media.device.selectRoute(route);
  }

  /** Clears `ended` and `obstacle`. */
  dismiss(): void {
    this.#ended.set(null);
    this.#obstacle.set(null);
  }

  markHistorySeen(): Promise<void> {
    return this.#history.markSeen();
  }

  /** From this device and the server. My other devices keep theirs. */
  eraseHistory(): Promise<void> {
    return this.#history.erase();
  }

  /** At sign-out or shutdown. Leaves any call, and closes its links and the microphone. */
  close(): void {
    this.hangUp();
    this.#driver.stop();
    for (const unsubscribe of this.#subscriptions) unsubscribe();
  }

  #isOnline(): boolean {
    return this.#host.connection.get() === 'online';
  }

  #isInCall(): boolean {
    const call = this.#current.get();
    return call !== null && call.status !== 'incoming';
  }

  #findHeld(userIds: readonly string[]): string | undefined {
    return userIds.find((userId) => this.#host.person(userId).get().sendsHeld);
  }

  async #mayTalk(): Promise<boolean> {
    const obstacle = await this.#findObstacle();
    this.#obstacle.set(obstacle);
    return obstacle === null;
  }

  async #findObstacle(): Promise<CallObstacle | null> {
    if (this.#isInCall()) return 'already_in_call';
    if (!this.#isOnline()) return 'offline';
    return (await this.#media.requestMicrophone()) ? null : 'microphone_denied';
  }

  #hearDevice(event: DeviceEvent): void {
    if (event.kind === 'routes') {
      setIfChanged(this.#routes, { available: event.available, selected: event.selected });
    } else if (event.kind === 'interruption') {
      this.#driver.dispatch({ type: 'hold', held: event.interrupted });
    } else if (event.callId !== this.#current.get()?.callId) {
      this.#earlyAction = { event, until: this.#host.clock.monotonic() + RING_TIMEOUT_MS };
    } else if (event.action === 'accept') {
      this.accept(event.callId).catch(reportUnlessExpected(this.#host));
    } else this.hangUp();
  }

  #showEnd(reason: EndReason): void {
    const call = this.#current.get();
    this.#ended.set(call && reason !== 'hung_up' ? { reason, call } : null);
  }

  #show(state: MachineState): void {
    const { me, clock } = this.#host;
    const call = callViewOf(state, me.userId, clock.monotonic());
    if (call) this.#ended.set(null);
    else this.#routes.set(null);
    this.#keys.follow(call?.participants.map(({ userId }) => userId) ?? []);
    this.#machineView = call;
    this.#showCurrent();
    setIfChanged(this.#ongoing, ongoingCallsOf(state, this.#host));
    setIfChanged(this.#phase, this.#phaseOf(call));
    const early = this.#earlyAction;
    if (!early || early.event.callId !== call?.callId) return;
    this.#earlyAction = null;
    if (clock.monotonic() < early.until) this.#hearDevice(early.event);
  }

  /** A link to a swapped key checks out just as well, so a key change withholds the badge. */
  #showCurrent(): void {
    const call = this.#machineView;
    const keyChangedIds = this.#keys.changedIds();
    const verified = call?.verified === true && keyChangedIds.length === 0;
    setIfChanged(this.#current, call && { ...call, keyChangedIds, verified });
  }

  #phaseOf(call: CallView | null): DevicePhase {
    if (!call) return { kind: 'idle' };
    const { callId, callerId, status, talkingSince } = call;
    if (status === 'incoming') {
      const { notificationPreview } = this.#host.membership.get().policy;
      const caller = notificationPreview && callerId ? this.#host.person(callerId).get() : null;
      return { kind: 'incoming', callId, callerName: caller?.name ?? null };
    }
    const isUnanswered = talkingSince === null && (status === 'calling' || status === 'ringing');
    return isUnanswered
      ? { kind: 'outgoing', callId, ringback: status === 'ringing' }
      : { kind: 'active', callId };
  }
}
