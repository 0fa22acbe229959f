import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { Simulation } from './simulation.ts';

const MOST_PER_ROUND = 5000;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: `${randomInt(2 ** 31)}` },
    messages: { type: 'string', default: '20000' },
  },
});
const [seed, messages] = [Number(values.seed), Number(values.messages)];
if (!Number.isInteger(seed) || !Number.isInteger(messages) || messages < 2) {
  console.error('Usage: npm run soak -- [--seed N] [--messages N]');
  process.exit(2);
}
process.on('exit', (code) => {
  if (code !== 0)
    console.error(`Failed. To repeat: npm run soak -- --seed ${seed} --messages ${messages}`);
});

const simulation = await Simulation.start(seed, 50);
const { totals, faults } = simulation;
console.log(`soak, seed ${seed}: 50 people on ${simulation.devices.length} devices`);
try {
  // At least two rounds, so that a wall also comes down.
  const perRound = Math.min(MOST_PER_ROUND, Math.ceil(messages / 2));
  while (totals.written < messages) {
    await simulation.runRound(Math.min(perRound, messages - totals.written));
    const seconds = Math.round(process.uptime());
    console.log(
      `${seconds} s: ${totals.written} written, ${totals.accepted} acknowledged, ${totals.deliveries} copies checked`,
    );
  }
  console.log('Faults:', faults.counts);
} catch (error) {
  console.error(error);
  process.exitCode = 1;
} finally {
  await simulation.world.close();
}
