/**
 * Two network namespaces joined by one cable and to nothing else: an office, where the server and
 * the relay answer, and a roaming device whose link can lose packets and change address.
 */
import { execFileSync, fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import type { Socket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import type { Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const OFFICE_ADDRESS = '10.77.0.1';

export type Site = 'office' | 'roamer';

const ip = (command: string) => execFileSync('ip', command.split(' '));

export function createNetwork() {
  const prefix = `bulkhead-${randomBytes(4).toString('hex')}`;
  const [office, roamer] = [`${prefix}-office`, `${prefix}-roamer`];
  const folder = mkdtempSync(join(tmpdir(), `${prefix}-`));
  let host = 2;

  function takeAddress(): void {
    ip(`-n ${roamer} address add 10.77.0.${host}/24 dev eth0`);
    ip(`-n ${roamer} route add default via ${OFFICE_ADDRESS}`);
  }

  for (const site of [office, roamer]) ip(`netns add ${site}`);
  ip(`-n ${office} link add eth0 type veth peer name eth0 netns ${roamer}`);
  for (const site of [office, roamer]) {
    // A link-local IPv6 address would arrive a moment later, and look like a change of network.
    ip(`-n ${site} link set eth0 addrgenmode none`);
    for (const device of ['lo', 'eth0']) ip(`-n ${site} link set ${device} up`);
  }
  ip(`-n ${office} address add ${OFFICE_ADDRESS}/24 dev eth0`);
  takeAddress();

  /** A socket stays in the namespace that made it, even when it is handed to this process. */
  async function listen<Handle>(kind: 'tcp' | 'udp', port: number): Promise<Handle> {
    const child = fork(
      join(import.meta.dirname, 'lendSocket.ts'),
      [kind, OFFICE_ADDRESS, `${port}`],
      {
        execPath: 'ip',
        execArgv: ['netns', 'exec', office, process.execPath],
      },
    );
    const [, handle] = await once(child, 'message');
    child.kill();
    await once(child, 'exit');
    return handle;
  }

  return {
    listenTcp: (port: number) => listen<Server>('tcp', port),
    listenUdp: () => listen<Socket>('udp', 0),

    /** A program that runs `executable` at a site. */
    launcher(site: Site, executable: string): string {
      const path = join(folder, site);
      const script = `#!/bin/sh\nexec ip netns exec ${prefix}-${site} '${executable}' "$@"\n`;
      writeFileSync(path, script, { mode: 0o755 });
      return path;
    },

    /** Drops this share of the roamer's UDP packets, in each direction. */
    losePackets(percent: number): void {
      // Each site drops on arrival: a drop on the way out would be reported to the sender.
      const rules = [
        'add table ip loss',
        'add chain ip loss arriving { type filter hook input priority 0 ; }',
        'flush chain ip loss arriving',
        `add rule ip loss arriving iifname eth0 ip protocol udp numgen random mod 100 < ${percent} drop`,
      ];
      for (const site of [office, roamer]) {
        execFileSync('ip', ['netns', 'exec', site, 'nft', rules.join('; ')]);
      }
    },

    changeAddress(): void {
      ip(`-n ${roamer} address flush dev eth0`);
      host += 1;
      takeAddress();
    },

    close(): void {
      for (const site of [office, roamer]) ip(`netns delete ${site}`);
      rmSync(folder, { recursive: true });
    },
  };
}

export type Network = ReturnType<typeof createNetwork>;
