/** Real peers on loopback: rclone for WebDAV and SeaweedFS for S3. */
import { mkdir, mkdtemp, readdir, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { freePort } from '../support/ports.ts';
import { runUntilReady } from '../support/program.ts';

export async function startWebDav() {
  const folder = await mkdtemp(join(tmpdir(), 'bulkhead-webdav-'));
  const root = join(folder, 'root');
  await mkdir(root);
  const address = `127.0.0.1:${await freePort()}`;
  const [username, password] = ['records', 'correct horse'];
  const login = ['--user', username, '--pass', password];
  const close = await runUntilReady(
    folder,
    ['rclone', 'serve', 'webdav', root, '--addr', address, '--baseurl', '/dav', ...login],
    async () => (await fetch(`http://${address}/dav/`)).status === 401,
  );
  return {
    url: `http://${address}/dav`,
    username,
    password,
    close,
    /** Every file below a top folder, by path. */
    async files(top = ''): Promise<Record<string, Buffer>> {
      const entries = await readdir(root, { recursive: true, withFileTypes: true });
      const paths = entries
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => relative(root, join(parentPath, name)))
        .filter((path) => path.startsWith(top));
      const read = async (path: string) => [path, await readFile(join(root, path))];
      return Object.fromEntries(await Promise.all(paths.map(read)));
    },
  };
}

/** With an empty bucket. `env` points a server at it. */
export async function startS3() {
  const folder = await mkdtemp(join(tmpdir(), 'bulkhead-s3-'));
  const keys = { accessKeyId: 'bulkhead', secretAccessKey: 'a test secret' };
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  const identities = [
    { name: 'bulkhead', credentials, actions: ['Admin', 'Read', 'Write', 'List'] },
  ];
  await writeFile(join(folder, 'identities.json'), JSON.stringify({ identities }));

  const flags = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `-${part}.port`,
    `-${part}.port.grpc`,
  ]);
  const ports = await Promise.all(flags.map(freePort));
  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const client = new AwsClient({ ...keys, service: 's3', retries: 0 });
  const ask = (method: string, path: string, body?: string) =>
    client.fetch(`${endpoint}/files${path}`, { method, body });

  const close = await runUntilReady(
    folder,
    [
      'weed',
      'server',
      `-dir=${folder}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.peers=none',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=256',
      '-volume.max=20',
      '-s3',
      '-s3.config=identities.json',
      '-s3.port.iceberg=0',
      '-s3.localSocket=s3.sock',
      '-filer.localSocket=filer.sock',
      ...ports.map((port, index) => `${flags[index]}=${port}`),
    ],
    async () => {
      await ask('PUT', '');
      // Of several chunks, which need more of its volumes to be up than one small file does.
      const stored = await ask('PUT', '/ready', 'ready'.repeat(2_000_000));
      return stored.ok && (await ask('DELETE', '/ready')).ok;
    },
  );
  return {
    env: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: 'files',
      S3_ACCESS_KEY_ID: keys.accessKeyId,
      S3_SECRET_ACCESS_KEY: keys.secretAccessKey,
    },
    close,
    async keys(): Promise<string[]> {
      const listing = await (await ask('GET', '?list-type=2')).text();
      return listing.match(/(?<=<Key>)[^<]+/g) ?? [];
    },
  };
}
