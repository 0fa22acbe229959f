import { buildApp } from './build.ts';

export default async function buildOnce() {
  const app = await buildApp();
  process.env.APP_DIRECTORY = app.directory;
  return app.remove;
}
