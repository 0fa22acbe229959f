/**
 * Decides who is ringing, who answered and who is present. It works in memory on the calls that
 * one request can touch, and does no I/O: `finish` says what to store and whom to tell.
 */
import { isJoined, isPresent, isRung, type CallState } from '@bulkhead/protocol/calls';
import { Refusal } from '@bulkhead/protocol/errors';
import { MAX_CALL_GUESTS, MAX_CALL_PEOPLE, SEAT_LEASE_MS } from '@bulkhead/protocol/limits/calls';
import { maySitTogether, reaches } from '@bulkhead/protocol/reach';
import { forbidden, requireEveryPair } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import {
  addSeat,
  extendLease,
  introduceSeats,
  join,
  ring,
  seatOf,
  stateFor,
  vacate,
  type LiveCall,
  type LiveSeat,
  type Participant,
} from './liveCall.ts';

export interface Invitation {
  userIds: readonly string[];
  /** The members of the call's chat. */
  chatMemberIds: readonly string[];
}

export interface Announcement {
  userId: string;
  state: CallState;
  /** Whether their devices should start or stop ringing. */
  ringing: 'started' | 'stopped' | null;
}

export interface Changes {
  saved: LiveCall[];
  ended: LiveCall[];
  announcements: Announcement[];
}

const presentIds = (call: LiveCall): string[] =>
  call.seats.filter(isPresent).map(({ userId }) => userId);

export class Switchboard {
  readonly #calls: Map<string, LiveCall>;
  readonly #organisation: Organisation;
  readonly #now: number;
  /** Each changed call, with the people whom it was ringing before. */
  readonly #changed = new Map<LiveCall, Set<string>>();
  readonly #renewed = new Set<LiveCall>();

  /** `calls` must hold every call in which a person named in the request has a seat. */
  constructor(calls: readonly LiveCall[], organisation: Organisation, now: number) {
    this.#calls = new Map(calls.map((call) => [call.id, call]));
    this.#organisation = organisation;
    this.#now = now;
  }

  /** Returns the id of the call that the caller is now in. */
  invite(caller: Participant, callId: string, chatId: string | null, invited: Invitation): string {
    const existing = this.#calls.get(callId);
    if (existing) {
      if (!seatOf(existing, caller.userId)?.isStarter) throw forbidden();
      return callId;
    }
    if (invited.userIds.includes(caller.userId)) throw new Refusal('invalid_request');
    // A suspended member keeps their place in a chat, and must not stop the others from calling.
    const userIds = invited.userIds.filter(
      (userId) =>
        !invited.chatMemberIds.includes(userId) ||
        !maySitTogether(this.#organisation, caller.userId, userId) ||
        this.#organisation.people.get(userId)?.status !== 'suspended',
    );
    if (userIds.length === 0) throw forbidden();
    requireEveryPair(this.#organisation, caller.userId, userIds);
    const crossed = this.#crossedCall(caller.userId, chatId, userIds);
    if (crossed) {
      this.#leaveOtherCalls(caller, null, crossed);
      if (this.#canContinue(crossed)) {
        this.accept(caller, crossed.id);
        // By dialling, the device dropped any link that it had made while it rang.
        const seat = seatOf(crossed, caller.userId);
        if (seat) seat.stay = crossed.version;
        return crossed.id;
      }
    }
    this.#leaveOtherCalls(caller, null, null);
    const call: LiveCall = {
      id: callId,
      chatId,
      version: 0,
      conference: false,
      startedAt: this.#now,
      answeredAt: null,
      aliveUntil: this.#now,
      seats: [],
    };
    this.#calls.set(callId, call);
    this.#touch(call);
    join(call, addSeat(call, caller.userId, true), caller.deviceId, this.#now);
    this.add(caller, callId, { ...invited, userIds });
    return callId;
  }

  add(caller: Participant, callId: string, { userIds, chatMemberIds }: Invitation): void {
    const [call, callerSeat] = this.#placeIn(callId, caller.userId) ?? [];
    if (!call || callerSeat?.deviceId !== caller.deviceId) throw forbidden();
    const present = presentIds(call);
    const newcomerIds = [...new Set(userIds)].filter((userId) => !present.includes(userId));
    requireEveryPair(this.#organisation, caller.userId, newcomerIds, present);
    const seatsNeeded = newcomerIds.filter((userId) => !seatOf(call, userId)).length;
    if (
      present.length + newcomerIds.length > MAX_CALL_PEOPLE ||
      call.seats.length + seatsNeeded > MAX_CALL_GUESTS
    ) {
      throw new Refusal('call_full');
    }
    for (const userId of newcomerIds) {
      const isBusy = this.#placesOf(userId).some(
        ([other, seat]) => isPresent(seat) && this.#canContinue(other),
      );
      this.#touch(call);
      const seat = seatOf(call, userId) ?? addSeat(call, userId, chatMemberIds.includes(userId));
      ring(call, seat, caller.userId, this.#now);
      if (isBusy) vacate(call, seat, 'busy', this.#now);
    }
  }

  confirmRinging({ userId }: Participant, callId: string): void {
    const [call, seat] = this.#placeIn(callId, userId) ?? [];
    if (!call || seat?.state !== 'invited') return;
    this.#touch(call);
    seat.state = 'ringing';
  }

  accept(caller: Participant, callId: string): void {
    const [call, seat] = this.#placeIn(callId, caller.userId) ?? [];
    if (!call || !seat) throw forbidden();
    if (seat.deviceId === caller.deviceId) return;
    if (isJoined(seat)) throw new Refusal('answered_elsewhere');
    const present = presentIds(call);
    requireEveryPair(this.#organisation, caller.userId, present);
    if (!isRung(seat) && present.length >= MAX_CALL_PEOPLE) throw new Refusal('call_full');
    this.#leaveOtherCalls(caller, call, call);
    this.#touch(call);
    join(call, seat, caller.deviceId, this.#now);
  }

  decline({ userId }: Participant, callId: string, stay: number): void {
    const [call, seat] = this.#placeIn(callId, userId) ?? [];
    if (call && seat && isRung(seat) && seat.stay === stay) this.#vacate(call, seat, 'declined');
  }

  end({ userId, deviceId }: Participant, callId: string): void {
    const [call, seat] = this.#placeIn(callId, userId) ?? [];
    if (call && seat?.deviceId === deviceId) this.#vacate(call, seat, 'left');
  }

  renew({ userId, deviceId }: Participant, callId: string): void {
    const [call, seat] = this.#placeIn(callId, userId) ?? [];
    if (!call || seat?.deviceId !== deviceId) return;
    extendLease(call, seat, this.#now);
    this.#renewed.add(call);
  }

  /** `leasesFrom` is the earliest time at which a device could have renewed its lease. */
  expire(leasesFrom: number): void {
    for (const call of this.#calls.values()) {
      for (const seat of call.seats.filter(({ dueAt }) => dueAt <= this.#now)) {
        if (isRung(seat)) this.#vacate(call, seat, 'unanswered');
        else if (isJoined(seat) && leasesFrom + SEAT_LEASE_MS <= this.#now) {
          this.#vacate(call, seat, 'left');
        }
      }
    }
  }

  dropDevices(deviceIds: readonly string[]): void {
    for (const call of this.#calls.values()) {
      for (const seat of call.seats) {
        if (seat.deviceId && deviceIds.includes(seat.deviceId)) this.#vacate(call, seat, 'removed');
      }
    }
  }

  /** Of two people who no longer reach each other, one who was moved goes, or else the later. */
  enforceWalls(movedIds: ReadonlySet<string>): void {
    const rank = (seat: LiveSeat): number =>
      (movedIds.has(seat.userId) ? 2 : 0) + (isJoined(seat) ? 0 : 1);
    for (const call of this.#calls.values()) {
      const kept: string[] = [];
      for (const seat of call.seats.filter(isPresent).sort((a, b) => rank(a) - rank(b))) {
        if (this.#reachesAll(seat.userId, kept)) kept.push(seat.userId);
        else this.#vacate(call, seat, 'removed');
      }
      if (call.seats.some(({ userId }) => !this.#reachesAll(userId, kept))) this.#touch(call);
    }
  }

  startOf(callId: string): number | null {
    return this.#calls.get(callId)?.startedAt ?? null;
  }

  chatIdOf(callId: string): string | null {
    return this.#calls.get(callId)?.chatId ?? null;
  }

  /** A person's view of each call in which they have a seat. Read it after `finish`. */
  statesFor(userId: string): CallState[] {
    return this.#placesOf(userId).map(([call, seat]) =>
      stateFor(call, seat, this.#organisation, this.#now),
    );
  }

  finish(): Changes {
    const changes: Changes = { saved: [], ended: [], announcements: [] };
    for (const [call, wasRung] of this.#changed) {
      const viewers = call.seats;
      const present = presentIds(call);
      // Whoever could not join any more loses the seat.
      call.seats = viewers.filter(({ userId }) => this.#reachesAll(userId, present));
      introduceSeats(call, this.#organisation);
      const continues = this.#canContinue(call);
      if (!continues) {
        for (const seat of call.seats.filter(isPresent)) {
          vacate(call, seat, isJoined(seat) ? 'left' : 'cancelled', this.#now);
        }
      }
      (continues ? changes.saved : changes.ended).push(call);
      for (const seat of viewers) {
        const ringChanged = isRung(seat) !== wasRung.has(seat.userId);
        changes.announcements.push({
          userId: seat.userId,
          state: stateFor(call, seat, this.#organisation, this.#now),
          ringing: ringChanged ? (isRung(seat) ? 'started' : 'stopped') : null,
        });
      }
    }
    changes.saved.push(...[...this.#renewed].filter((call) => !this.#changed.has(call)));
    return changes;
  }

  #canContinue(call: LiveCall): boolean {
    return call.seats.some(isJoined) && call.seats.filter(isPresent).length > 1;
  }

  #reachesAll(userId: string, otherIds: readonly string[]): boolean {
    return [userId, ...otherIds].every((otherId) => reaches(this.#organisation, userId, otherId));
  }

  #crossedCall(
    userId: string,
    chatId: string | null,
    dialledIds: readonly string[],
  ): LiveCall | undefined {
    const isDialled = (seat: LiveSeat): boolean =>
      isJoined(seat) && dialledIds.includes(seat.userId);
    return this.#placesOf(userId).find(
      ([call, seat]) => seat.inChat && call.chatId === chatId && call.seats.some(isDialled),
    )?.[0];
  }

  /** A device that dials or answers has left any earlier call, even if its hang-up was lost. */
  #leaveOtherCalls(caller: Participant, staying: LiveCall | null, joining: LiveCall | null): void {
    for (const [call, seat] of this.#placesOf(caller.userId)) {
      if (call === staying) continue;
      if (seat.deviceId === caller.deviceId) this.#vacate(call, seat, 'left');
      else if (isJoined(seat)) throw new Refusal('already_in_call');
      else if (isRung(seat) && call !== joining) this.#vacate(call, seat, 'busy');
    }
  }

  #placesOf(userId: string): [LiveCall, LiveSeat][] {
    return [...this.#calls.keys()].flatMap((callId) => {
      const place = this.#placeIn(callId, userId);
      return place ? [place] : [];
    });
  }

  #placeIn(callId: string, userId: string): [LiveCall, LiveSeat] | undefined {
    const call = this.#calls.get(callId);
    const seat = call && seatOf(call, userId);
    return call && seat && [call, seat];
  }

  #vacate(call: LiveCall, seat: LiveSeat, state: LiveSeat['state']): void {
    this.#touch(call);
    vacate(call, seat, state, this.#now);
  }

  /** Comes before any change that people are told of. */
  #touch(call: LiveCall): void {
    if (this.#changed.has(call)) return;
    this.#changed.set(call, new Set(call.seats.filter(isRung).map(({ userId }) => userId)));
    call.version += 1;
  }
}
