import { parseArgs } from 'node:util';
import { runSeed } from './runSeed';
import { SimulatedServer } from './SimulatedServer';

const COMMAND = 'npm run -s simulate:sync --';

const { values: options } = parseArgs({
  options: {
    'seed-count': { type: 'string', default: '25' },
    'first-seed': { type: 'string', default: '1' },
    trace: { type: 'boolean' },
  },
});
const seedCount = Number(options['seed-count']);
const firstSeed = Number(options['first-seed']);
if (![seedCount, firstSeed].every((value) => Number.isSafeInteger(value) && value > 0)) {
  console.error(`Usage: ${COMMAND} [--seed-count N] [--first-seed N] [--trace]`);
  process.exit(2);
}

const totals = new Map<string, number>();

function recordEvent(name: string, detail = ''): void {
  totals.set(name, (totals.get(name) ?? 0) + 1);
  if (options.trace) console.log(`[${name}] ${detail}`);
}

// Durability against a PostgreSQL crash is not simulated, and waiting for the disk is slow.
process.env.PGOPTIONS = '-c synchronous_commit=off';
const server = new SimulatedServer();
await server.startServer();

let violationCount = 0;
for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
  const violations = await runSeed(server, seed, recordEvent).catch((error) => [error.stack]);
  await server.context.pool.query('DELETE FROM scopes; DELETE FROM users');
  if (violations.length === 0) continue;
  violationCount += violations.length;
  console.log(
    `Seed ${seed} failed. Replay: ${COMMAND} --first-seed ${seed} --seed-count 1 --trace`,
  );
  for (const violation of violations) console.log(`  ${violation}`);
}
await server.stopServer();

const rows = [...[...totals].sort(), ['seeds', seedCount], ['violations', violationCount]];
for (const [name, count] of rows) console.log(`${String(count).padStart(8)}  ${name}`);
process.exitCode = violationCount > 0 ? 1 : 0;
