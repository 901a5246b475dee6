import { parseArgs } from 'node:util';

import { createSimulatedAccount } from './account';
import { runSeed, type RunResult } from './runSeed';
import { startDevServer } from './server';

const { values: options } = parseArgs({
  options: {
    seeds: { type: 'string', default: '10' },
    'first-seed': { type: 'string', default: '1' },
    port: { type: 'string', default: '8200' },
  },
});

function printTotals(results: RunResult[]): void {
  const sum = (field: Exclude<keyof RunResult, 'violations'>): number =>
    results.reduce((total, result) => total + result[field], 0);
  console.table({
    seeds: results.length,
    'failed seeds': results.filter(({ violations }) => violations.length > 0).length,
    edits: sum('editCount'),
    merges: sum('mergeCount'),
    requests: sum('requestCount'),
    'network faults': sum('faultCount'),
    restarts: sum('restartCount'),
    'entities removed by repair': sum('repairRemovalCount'),
  });
}

async function runSimulation(): Promise<void> {
  const server = await startDevServer(Number(options.port));
  // The app logs every injected storage failure.
  console.warn = () => undefined;
  const accounts = [
    createSimulatedAccount(server.url, 'professional'),
    createSimulatedAccount(server.url, 'starter'),
  ];
  const results: RunResult[] = [];
  try {
    for (let index = 0; index < Number(options.seeds); index++) {
      const seed = Number(options['first-seed']) + index;
      const result = await runSeed(server.url, accounts[seed % accounts.length], seed);
      results.push(result);
      for (const violation of result.violations) console.error(`Seed ${seed}: ${violation}`);
    }
  } finally {
    await server.stop();
  }
  printTotals(results);
  if (results.some(({ violations }) => violations.length > 0)) process.exitCode = 1;
}

void runSimulation();
