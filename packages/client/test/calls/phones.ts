/** Real engines with loopback audio, and the steps that call tests share. */
import type { CallStatus } from '../../src/calls/index.ts';
import { when, type TestDevice } from '../support/device.ts';

export const reaches = (device: TestDevice, status: CallStatus) =>
  when(device.engine.calls.current, (call) => call?.status === status).then((call) => call!);

export const isOut = (device: TestDevice) =>
  when(device.engine.calls.current, (call) => call === null);

export const endReason = async (device: TestDevice) =>
  (await when(device.engine.calls.ended, (ended) => ended !== null))!.reason;

export const dial = (caller: TestDevice, others: TestDevice[], chatId?: string) =>
  caller.engine.calls.start(
    others.map(({ userId }) => userId),
    chatId,
  );

export async function answer(device: TestDevice) {
  await device.engine.calls.accept((await reaches(device, 'incoming')).callId);
}

/** Waits until each has a verified link to each of the others, and to nobody else. */
export async function together(...devices: TestDevice[]) {
  for (const { engine } of devices) {
    await when(engine.calls.current, (call) => {
      const joined = call?.participants.filter(({ status }) => !/calling|ringing/.test(status));
      return call?.verified && call.talkingSince !== null && joined.length === devices.length - 1;
    });
  }
}

export async function connect(caller: TestDevice, others: TestDevice[], chatId?: string) {
  await dial(caller, others, chatId);
  await Promise.all(others.map(answer));
  await together(caller, ...others);
}

/** For each of `devices`, how many of the others it hears. */
export function audience(devices: TestDevice[]) {
  for (const { media } of devices) media.played.length = 0;
  for (const { media } of devices) media.speak('tone');
  return devices.map(({ media }) => new Set(media.played.map(({ from }) => from)).size);
}

export const historyOf = async ({ engine }: TestDevice, length = 1) =>
  (await when(engine.calls.history, (entries) => (entries?.length ?? 0) >= length))!;
