import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCli } from '@bulkhead/server/testing/cli';
import { createPlace } from '@bulkhead/server/testing/place';
import { expect, onTestFinished } from 'vitest';
import { type TestDevice, when } from './device.ts';
import { setUp } from './setUp.ts';

/** Four signed-in people, and the operator's commands for losing and restoring their server. */
export async function firm() {
  const place = await createPlace(null);
  const backups = mkdtempSync(join(tmpdir(), 'bulkhead-backups-'));
  onTestFinished(() => place.remove().then(() => rmSync(backups, { recursive: true })));
  const plan = { admins: ['alice'], groups: { Team: ['alice', 'bob', 'carol', 'dave'] } } as const;
  const everyone = await setUp(plan, { place });
  const { world, server, workspace } = everyone;

  async function bulkhead(...args: string[]): Promise<string> {
    const { code, stdout, stderr } = await runCli(place.env, ...args);
    expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
    return stdout;
  }
  const release = (...args: string[]) =>
    bulkhead('release', '--workspace', workspace.code, ...args);
  async function loseAndRestore(): Promise<void> {
    await server.stop();
    rmSync(place.dataDirectory, { recursive: true });
    await bulkhead('restore', join(backups, 'latest'));
    await server.restart();
  }
  async function signInAgain(device: TestDevice): Promise<void> {
    if (!device.running) await device.start();
    device.wire.setOnline(true);
    const state = await when(device.engine.account.state, ({ status }) => status === 'signed_out');
    const email = (state.status === 'signed_out' && state.email) as string;
    await world.signIn(device, { email }, email);
  }
  async function comeBack(...devices: TestDevice[]): Promise<void> {
    for (const device of devices) {
      await signInAgain(device);
      await device.online();
    }
  }
  const backUp = () => bulkhead('backup', join(backups, 'latest'));
  return { ...everyone, backUp, loseAndRestore, release, signInAgain, comeBack };
}
