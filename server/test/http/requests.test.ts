import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getMembership, getServerInfo, lookUpWorkspace } from '@bulkhead/protocol/accounts';
import { searchMembers } from '@bulkhead/protocol/adminMembers';
import { SOCKET_PATH } from '@bulkhead/protocol/frames';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import type { Environment } from '../../src/config/config.ts';
import { ROUTES } from '../../src/http/routeTable.ts';
import { setBranding } from '../../src/workspaces/branding.ts';
import { MINUTE_MS, seedFirm, useServer } from '../accounts/fixture.ts';
import { beginSending } from '../files/transfers.ts';
import { apiAt, outcomeOf } from '../support/api.ts';
import { seedDevices } from '../support/seed.ts';
import { startTestServer } from '../support/server.ts';
import { selfSignedTls } from '../support/tls.ts';

const appDirectory = mkdtempSync(join(tmpdir(), 'bulkhead-app-'));
mkdirSync(join(appDirectory, 'assets'));
writeFileSync(join(appDirectory, 'index.html'), '<title>The app</title>');
writeFileSync(join(appDirectory, 'assets/main-1234.js'), 'export {};');
afterAll(() => rmSync(appDirectory, { recursive: true }));

const server = useServer({ env: { APP_DIRECTORY: appDirectory } });

const JSON_TYPE = { 'content-type': 'application/json' };

async function serverWith(env: Environment) {
  const own = await startTestServer({ env });
  onTestFinished(own.close);
  return own;
}

async function answer(path: string, init?: RequestInit, url = server.url) {
  const response = await fetch(url + path, init);
  return { status: response.status, ...((await response.json()) as object) };
}

describe('bad input gets a coded refusal', () => {
  const invite = (extra: string) => `{"workspace":"firm","invite":"x","extra":${extra}}`;

  test.each([
    ['broken JSON', '{"workspace":', 400, 'invalid_request'],
    ['no body', '', 400, 'invalid_request'],
    ['the wrong shape', '[1]', 400, 'invalid_request'],
    ['a poisoned prototype', invite('{"__proto__":{}}'), 400, 'invalid_request'],
    ['a NUL character', invite('"\\u0000"'), 400, 'invalid_request'],
    [
      'brackets and escapes inside text',
      invite(`"\\"\\\\u0000${'['.repeat(99)}"`),
      404,
      'not_found',
    ],
  ])('a body with %s', async (_what, body, status, code) => {
    const init = { method: 'POST', headers: JSON_TYPE, body };
    expect(await answer('/sign-in/invite', init)).toMatchObject({ status, code });
  });

  test('a body that is not JSON, a broken address and an unknown one', async () => {
    const invalid = { status: 400, code: 'invalid_request' };
    expect(await answer('/sign-in', { method: 'POST', body: 'text' })).toMatchObject(invalid);
    expect(await answer('/workspace/%E0%A4%A')).toMatchObject(invalid);
    expect(await answer('/workspace/firm/logo/%00')).toMatchObject(invalid);
    expect(await answer('/nowhere')).toMatchObject({ status: 404, code: 'not_found' });
  });

  test('an invalid field is named', async () => {
    const init = { method: 'POST', headers: JSON_TYPE, body: '{"workspace":"a b","invite":"x"}' };
    expect(await answer('/sign-in/invite', init)).toMatchObject({
      details: { fields: [{ path: '/workspace' }] },
    });
  });

  test('every route but the public ones refuses an invented token before reading the body', async () => {
    const stranger = apiAt(server.url, 'invented');
    for (const { endpoint } of ROUTES.filter(({ access }) => access !== 'public')) {
      expect((await stranger.fetch(endpoint)).status, endpoint.path).toBe(401);
    }
  });
});

test('a flood from one device or address is refused without touching the others', async () => {
  const own = await serverWith({
    DEVICE_REQUESTS_PER_MINUTE: '2',
    PUBLIC_REQUESTS_PER_MINUTE: '2',
  });
  const { alice, bob } = await seedDevices(own, (await seedFirm(own)).people);
  const statuses = async (send: () => Promise<Response>) =>
    [await send(), await send(), await send()].map(({ status }) => status);

  expect(await statuses(() => bob.fetch(getMembership))).toEqual([200, 200, 429]);
  expect(await statuses(() => apiAt(own.url, 'guess').fetch(getMembership))).toEqual([
    401, 401, 429,
  ]);
  const refused = await apiAt(own.url).fetch(getServerInfo);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await outcomeOf(alice.call(getMembership))).toBe('accepted');
  expect((await fetch(`${own.url}/readyz`)).status).toBe(200);
  own.clock.advance(MINUTE_MS);
  expect(await outcomeOf(bob.call(getMembership))).toBe('accepted');
});

test('behind a declared proxy only requests that reached it over TLS are served', async () => {
  const behind = (proxy: string) =>
    serverWith({ PUBLIC_URL: 'https://chat.example.com', TRUSTED_PROXIES: proxy });
  const forwarded = { headers: { 'x-forwarded-proto': 'https' } };
  const { url } = await behind('127.0.0.1');
  expect(await answer('/server', forwarded, url)).toMatchObject({ status: 200 });
  expect(await answer('/server', {}, url)).toMatchObject({ code: 'tls_required' });
  expect((await fetch(`${url}/healthz`)).status).toBe(200);

  const socketWith = (options: object) => new WebSocket(`${url}${SOCKET_PATH}`, options);
  await expect(once(socketWith({}), 'open')).rejects.toThrow('socket hang up');
  const socket = socketWith(forwarded);
  await once(socket, 'open');
  socket.close();

  const elsewhere = await behind('127.0.0.2');
  expect(await answer('/server', forwarded, elsewhere.url)).toMatchObject({ code: 'tls_required' });
});

test('any screen address opens the app, under a policy that runs only its own scripts', async () => {
  for (const path of ['/', '/join', '/chats/some-chat']) {
    const page = await fetch(server.url + path, { headers: { accept: 'text/html' } });
    expect(await page.text()).toContain('The app');
    expect(page.headers.get('cache-control')).toBe('no-cache');
    expect(page.headers.get('content-security-policy')?.split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self' 'wasm-unsafe-eval'",
        "frame-ancestors 'none'",
      ]),
    );
  }
  const script = await fetch(`${server.url}/assets/main-1234.js`);
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect((await fetch(`${server.url}/assets/gone.js`)).status).toBe(404);
});

test('a page on another origin may call the API with its token and read a refusal', async () => {
  const origin = 'https://provider.example.com';
  const preflight = await fetch(`${server.url}/account`, {
    method: 'OPTIONS',
    headers: {
      origin,
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization',
    },
  });
  expect(preflight.headers.get('access-control-allow-methods')).toContain('PATCH');
  expect(preflight.headers.get('access-control-allow-headers')).toBe('authorization');
  const refusal = await apiAt(server.url, undefined, { origin }).fetch(getMembership);
  expect(refusal.headers.get('access-control-allow-origin')).toBe('*');
});

test("a workspace's lookup gives its branding, and a logo whose address changes with it", async () => {
  const { id, code } = await seedFirm(server);
  async function logoAfter(image: string | null) {
    const logo = image === null ? null : { contentType: 'image/png', image: Buffer.from(image) };
    await server.services.database.write(id, (write) => setBranding(write, { logo }));
    const found = await apiAt(server.url).call(lookUpWorkspace, { params: { code } });
    expect(found).toMatchObject({ name: 'Example LLP', serverBaseUrl: server.url });
    return (found as { logoUrl: string }).logoUrl;
  }
  const first = await logoAfter('first');
  expect(await (await fetch(await logoAfter('second'))).text()).toBe('second');
  expect((await fetch(first)).status).toBe(404);
  expect(await logoAfter(null)).toBeNull();
});

test("the phones' association files come from the settings", async () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const iosAppId = 'ABCDE12345.com.example.chat';
  const { url } = await serverWith({
    ANDROID_PACKAGE: 'com.example.chat',
    ANDROID_CERT_FINGERPRINTS: fingerprint,
    IOS_APP_ID: iosAppId,
  });
  const read = async (name: string) => (await fetch(`${url}/.well-known/${name}`)).json();
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'com.example.chat', sha256_cert_fingerprints: [fingerprint] } },
  ]);
  expect(await read('apple-app-site-association')).toMatchObject({
    webcredentials: { apps: [iosAppId] },
  });
  expect(await answer('/.well-known/assetlinks.json')).toMatchObject({ status: 404 });
});

test('the OpenAPI document lists every route, with bytes as the text that travels', async () => {
  const document = await (await fetch(`${server.url}/openapi.json`)).json();
  const { paths } = document as { paths: Record<string, object> };
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  const declared = ROUTES.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`);
  expect(documented.sort()).toEqual(declared.sort());
  expect(JSON.stringify(paths['/device/handover'])).toContain('"handover":{"type":"string"');
});

test.each([
  [{ role: 'member' }, 'forbidden'],
  [{ status: 'removed' }, 'account_removed'],
] as const)(
  'an admin who is made %j gains nothing by holding a request open',
  async (loss, code) => {
    const { people, change } = await seedFirm(server);
    const { alice, bob } = await seedDevices(server, people);
    const { sending, answer } = beginSending(
      server.url + searchMembers.path,
      'POST',
      alice,
      JSON_TYPE,
    );
    sending.write('{');
    const [incoming] = await once(server.running.app.server, 'request');
    await expect.poll(() => incoming.readableDidRead).toBe(true);

    await change(
      { type: 'person.update', id: bob.userId, role: 'admin' },
      { type: 'person.update', id: alice.userId, ...loss },
    );
    sending.end('}');
    expect(await answer).toMatchObject({ code });
  },
);

test('a request in progress when the server stops is still answered', async () => {
  const own = await serverWith({});
  const { code, people } = await seedFirm(own);
  const slow = request(`${own.url}/sign-in/invite`, { method: 'POST', headers: JSON_TYPE });
  slow.write(`{"workspace":"${code}",`);
  await once(own.running.app.server, 'request');

  const stopped = own.stop();
  await expect.poll(() => own.running.app.server.listening).toBe(false);
  slow.end(`"invite":"${people.bob.invite}"}`);
  const [response] = await once(slow, 'response');
  expect(response.resume().statusCode).toBe(200);
  await stopped;
});

test('a connection that never begins its TLS handshake does not keep the server from stopping', async () => {
  const tls = await selfSignedTls();
  onTestFinished(tls.remove);
  const own = await serverWith({ ...tls.env, PUBLIC_URL: 'https://localhost' });
  const silent = connect(own.running.port, '127.0.0.1');
  onTestFinished(() => void silent.destroy());
  await once(own.running.app.server, 'connection');

  const stopped = own.stop();
  await expect.poll(() => silent.closed).toBe(true);
  await stopped;
});
