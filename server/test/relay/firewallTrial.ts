/** Runs in a network namespace of its own, and prints what got through coturn to a bystander. */
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { systemClock } from '../../src/clock.ts';
import { startRelay } from '../../src/relay/index.ts';
import { probeRelay } from '../../src/relay/probe.ts';
import { connectTurnClient } from '../../src/relay/turnClient.ts';
import { startBystander } from './bystander.ts';
import { COTURN_FOLDER, startCoturn } from './coturn.ts';

const HOST = '10.77.0.1';
/** Every port is free here. This one begins like the TLS port, and must not be mistaken for it. */
const PORT = 44_341;

execFileSync('ip', ['link', 'set', 'lo', 'up']);
execFileSync('ip', ['address', 'add', HOST, 'dev', 'lo']);
const coturn = await startCoturn(HOST, PORT);
const bystander = await startBystander(HOST);
const settings = { kind: 'external' as const, urls: [coturn.urls.udp], secret: coturn.secret };
const relay = await startRelay(settings, { clock: systemClock, log: console });
const access = relay.issue({ workspaceId: 'workspace', callId: 'call', userId: 'ada' });
const client = await connectTurnClient(coturn.urls.udp, access, AbortSignal.timeout(60_000));
await client.allocate();
await client.permit(bystander.address);

client.send(bystander.address, Buffer.from('without the firewall'));
await probeRelay(access);
execFileSync('nft', ['-f', join(COTURN_FOLDER, 'firewall.nft')]);
client.send(bystander.address, Buffer.from('with the firewall'));
const [finding] = await probeRelay(access);

console.log(JSON.stringify({ received: bystander.received, relays: finding!.ok }));
await client.close();
bystander.close();
await coturn.close();
