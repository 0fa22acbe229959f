import { startDemo } from '@bulkhead/server/demo/index';
import { run } from './run.ts';

console.log('Building the app…');
run('vite', ['build', '--config', 'app/web/vite.config.mts', '--logLevel', 'error']);
await startDemo();
