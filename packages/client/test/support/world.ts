/** A real server and real engines that sign in to it the ordinary way. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SeededPerson, SeededWorkspace } from '@bulkhead/server/testing/seed';
import type { TestTarget } from '@bulkhead/server/testing/server';
import type { SignInIdentifier } from '../../src/index.ts';
import { TestDevice, when } from './device.ts';

export class World<Server extends TestTarget = TestTarget> {
  readonly server: Server;
  readonly devices: TestDevice[] = [];
  readonly #folder = mkdtempSync(join(tmpdir(), 'bulkhead-devices-'));

  constructor(server: Server) {
    this.server = server;
  }

  /** Installed, and at the workspace's Sign-in screen. */
  async newDevice(workspace: Pick<SeededWorkspace, 'code'>, url = this.server.url) {
    const device = new TestDevice(join(this.#folder, `${this.devices.length}`));
    this.devices.push(device);
    device.clock.advance(this.server.clock.offsetMs);
    await device.start();
    await device.engine.account.chooseWorkspace(workspace.code, url);
    return device;
  }

  async signIn(device: TestDevice, identifier: SignInIdentifier, email: string): Promise<void> {
    await device.engine.account.requestPasscode(identifier);
    const passcode = await this.server.mail.passcode(email);
    await device.engine.account.signIn(identifier, { passcode });
  }

  /** The person's first device, online. */
  async join(workspace: Pick<SeededWorkspace, 'code'>, person: SeededPerson, url?: string) {
    const device = await this.newDevice(workspace, url);
    await this.signIn(device, { invite: person.invite }, person.email);
    await device.online();
    return device;
  }

  async joinAll<Name extends string>(workspace: SeededWorkspace<Name, string>) {
    const joined = Object.entries<SeededPerson>(workspace.people).map(async ([name, person]) => [
      name,
      await this.join(workspace, person),
    ]);
    return Object.fromEntries(await Promise.all(joined)) as Record<Name, TestDevice>;
  }

  /** A further device of the same person, whose member has confirmed its code. It waits for approval. */
  async knock(existing: TestDevice) {
    const { workspace, me } = existing.active;
    const device = await this.newDevice(workspace);
    await this.signIn(device, { email: me.email }, me.email);
    await device.engine.account.confirmLink();
    return device;
  }

  /** A further device, approved by `approver` and online. */
  async link(approver: TestDevice) {
    const device = await this.knock(approver);
    const waiting = (await approver.engine.devices.list()).find(({ linkCode }) => linkCode)!;
    await approver.engine.devices.approve(waiting);
    await when(device.engine.account.state, ({ status }) => status === 'active');
    await device.online();
    return device;
  }

  /** Moves time on for the server and for every device. */
  async advance(ms: number): Promise<void> {
    const advanced = this.server.advance(ms);
    for (const device of this.devices) device.clock.advance(ms);
    await advanced;
  }

  /** Rejects if any engine reported a fault. */
  async close(): Promise<void> {
    await Promise.all(this.devices.map((device) => device.stop()));
    await this.server.close();
    rmSync(this.#folder, { recursive: true, force: true });
    const [fault] = this.devices.flatMap(({ faults }) => faults);
    if (fault) throw fault;
  }
}
