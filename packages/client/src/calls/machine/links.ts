/** Which links should exist. A device must be a guest and have a seat: either side can say no. */
import { isJoined, isRung, type Seat } from '@bulkhead/protocol/calls';
import type { DeviceAddress } from '../../callHost.ts';
import type { MachineState } from './state.ts';
import { currentCall, hasAccepted, seatOf } from './turn.ts';

export interface WantedLink extends DeviceAddress {
  stay: number;
  /** When it changes, the link is made afresh. */
  identity: string;
  /** False until both people have accepted. */
  audio: boolean;
}

/** The other devices that the server says have joined, whether or not anyone invited them. */
export function joinedPeers(state: MachineState, myId: string): (Seat & DeviceAddress)[] {
  return (currentCall(state)?.seats ?? []).flatMap((seat) =>
    isJoined(seat) && seat.deviceId !== null && seat.userId !== myId
      ? [{ ...seat, deviceId: seat.deviceId }]
      : [],
  );
}

export function wantedLinks(state: MachineState, myId: string): WantedLink[] {
  const { session } = state;
  const invitation = session?.invitation;
  if (!session || !invitation || session.stay === null) return [];
  const guests = joinedPeers(state, myId).filter(({ userId }) =>
    invitation.guestIds.includes(userId),
  );
  const linkTo = (peer: DeviceAddress & { stay: number }, audio: boolean): WantedLink => {
    const { userId, deviceId, stay } = peer;
    const knocker = session.knockers.find((one) => one.deviceId === deviceId && one.stay === stay);
    const identity = [
      session.challenge,
      session.stay,
      deviceId,
      stay,
      knocker?.restarts ?? 0,
    ].join();
    return { userId, deviceId, stay, identity, audio };
  };

  if (session.stage !== 'seated') {
    const { from } = invitation;
    return guests
      .filter((peer) => from?.linked && peer.deviceId === from.deviceId && peer.stay === from.stay)
      .map((peer) => linkTo(peer, hasAccepted(session)));
  }
  const waiting = session.knockers.filter(({ userId, stay, linked }) => {
    const seat = seatOf(currentCall(state), userId);
    return linked && seat && isRung(seat) && seat.stay === stay;
  });
  return [
    ...guests.map((peer) => linkTo(peer, true)),
    ...waiting.map((peer) => linkTo(peer, false)),
  ];
}
