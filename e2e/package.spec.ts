/** What an operator gets from `npm pack`, installed and run away from the checkout. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { freePort } from '../server/test/support/ports.ts';
import { startSmtpServer } from '../server/test/support/smtp.ts';
import { expect, test } from './support/fixtures.ts';
import { message, openChat, send, startChat } from './support/screens.ts';
import { signInWithInvite } from './support/signIn.ts';

const CHECKOUT = join(import.meta.dirname, '..');
const ROSTER = `email,name,groups
ada@example.com,Ada,Litigation
ben@example.com,Ben,Litigation
`;

const run = promisify(execFile);

test('package: installed from its tarball, it serves the app and two people chat', async ({
  newDevice,
}) => {
  test.slow();
  const site = await mkdtemp(join(tmpdir(), 'bulkhead-site-'));
  const smtp = await startSmtpServer();
  // As from a shell, without what `npm run` adds.
  const shell = Object.entries(process.env).filter(([name]) => !/^(npm_|APP_DIR)/.test(name));
  const PORT = String(await freePort());
  const there = { cwd: site, env: { ...Object.fromEntries(shell), ...smtp.env, PORT } };
  const command = join(site, 'node_modules/.bin/bulkhead');
  const bulkhead = (line: string) => run(command, line.split(' '), there);

  await run('npm', ['pack', '--pack-destination', site], { ...there, cwd: CHECKOUT });
  const [tarball] = await readdir(site);
  await writeFile(join(site, 'package.json'), JSON.stringify({ allowScripts: { node: true } }));
  await run('npm', ['install', '--prefer-offline', '--no-audit', `./${tarball}`], there);
  const installed = await readdir(join(site, 'node_modules'), { recursive: true });
  expect(installed.filter((path) => /react-native|\b(android|ios)\//.test(path))).toEqual([]);

  await bulkhead('workspace create acme --name Acme --admin root@example.com');
  await writeFile(join(site, 'people.csv'), ROSTER);
  await bulkhead('members import people.csv --workspace acme');
  const server = spawn(command, ['serve'], { ...there, stdio: ['ignore', 'pipe', 'pipe'] });
  const log = text(server.stderr);
  const exit = once(server, 'exit');
  try {
    await Promise.race([once(server.stdout, 'data'), exit]);
    await bulkhead('doctor');
    const signIn = async (email: string) => {
      const { stdout } = await bulkhead(`invite ${email} --workspace acme`);
      const page = await newDevice();
      await signInWithInvite(page, smtp.mail, { email, link: stdout.match(/http\S+/)![0] });
      return page;
    };
    const [ada, ben] = [await signIn('ada@example.com'), await signIn('ben@example.com')];
    await startChat(ada, 'Ben');
    await send(ada, 'Installed?');
    await openChat(ben, 'Ada');
    await send(ben, 'And running.');
    await expect(message(ben, 'Installed?')).toBeVisible();
    await expect(message(ada, 'And running.')).toBeVisible();
  } finally {
    server.kill('SIGTERM');
    await Promise.all([exit, smtp.close()]);
    await rm(site, { recursive: true });
  }
  expect(server.exitCode).toBe(0);
  // Every timed job runs soon after a first start, so a part that the package lacks shows here.
  expect(await log).toContain('Server listening');
  expect(await log).not.toMatch(/"level":[56]0/);
});
