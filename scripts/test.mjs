// node scripts/test.mjs [SUITE [ARGUMENTS…]]: everything, or one suite with arguments for its runner.
import { availableParallelism } from 'node:os';
import { buildServer, buildWeb, install } from './lib/prepare.mjs';
import { provide } from './lib/programs.mjs';
import { run } from './lib/run.mjs';

const browser = { needs: ['chromium', 'poppler-utils'], built: true };

/** A suite keeps two cores busy, and the browser's tests time out on a machine that is overloaded. */
const AT_ONCE = availableParallelism() < 4 ? 1 : 2;

/** Longest first, so that the last two end at about the same time. */
const all = {
  browser: { ...browser, command: 'playwright test' },
  postgres: { needs: ['postgresql'], command: 'vitest run --project postgres' },
  lint: { command: 'eslint --max-warnings 0 .' },
  calls: { needs: ['postgresql'], command: 'vitest run -c telephony/vitest.config.ts' },
  faults: {
    needs: ['postgresql', 'kannel-extras', 'hledger'],
    built: true,
    command: 'vitest run -c e2e/faults/vitest.config.ts',
  },
  native: { command: 'npm run --silent check:native -w mobile' },
  app: { command: 'npm test --silent -w mobile' },
  server: { command: 'vitest run --project contract --project pglite' },
  types: { command: 'tsc -p . && tsc -p mobile' },
  format: { command: 'prettier --check --log-level warn .' },
  unused: { command: 'knip' },
  walls: { command: 'depcruise contract/src server/src mobile' },
};

/** Parts of the suites above, to run alone. */
const parts = {
  acceptance: { ...browser, command: 'playwright test --grep "Acceptance [0-9]+:"' },
  privacy: {
    needs: ['chromium', 'postgresql'],
    built: true,
    command:
      'vitest run privacy feedback text-filter && npm test --silent -w mobile -- secrets && playwright test privacy feedback',
  },
};

/** `npm run check`: what needs no browser, build or other program. The caches skip files that have not changed. */
const check = {
  lint: { command: `${all.lint.command} --cache --cache-location .cache/eslint` },
  server: all.server,
  app: { command: `${all.app.command} -- --selectProjects ios` },
  types: all.types,
  format: { command: `${all.format.command} --cache --cache-location .cache/prettier` },
  walls: all.walls,
};

/** These run only when named. */
const onRequest = {
  spreadsheets: { needs: ['libreoffice-calc'], command: 'vitest run -c e2e/spreadsheets/vitest.config.ts' },
};

const [only, ...extra] = process.argv.slice(2);
const known = { ...all, ...parts, ...onRequest };
if (only && only !== 'check' && !known[only]) {
  console.error(`There is no suite "${only}". Choose from: ${Object.keys(known).join(', ')}.`);
  process.exit(1);
}
const chosen = only === 'check' ? check : only ? { [only]: known[only] } : all;
const suites = Object.values(chosen);

const [missing] = await Promise.all([provide([...new Set(suites.flatMap(({ needs = [] }) => needs))]), install()]);
const built = suites.some((suite) => suite.built) ? buildServer().then(buildWeb) : undefined;
const results = [];
const failures = [];

// The lanes share one iterator, so each takes the next suite when it is free.
const waiting = Object.entries(chosen).values();

async function runLane() {
  for (const [name, suite] of waiting) {
    const lacking = (suite.needs ?? []).filter((needed) => missing.includes(needed));
    if (lacking.length > 0) {
      results.push({ name, outcome: process.env.CI ? 'failed' : 'skipped', note: `install ${lacking.join(' and ')}` });
      continue;
    }
    if (suite.built) await built;
    const startedAt = Date.now();
    const { ok, output } = await run([suite.command, ...extra.map((word) => JSON.stringify(word))].join(' '), {
      quiet: suites.length > 1,
    });
    const result = {
      name,
      outcome: ok ? 'passed' : 'failed',
      note: `${Math.round((Date.now() - startedAt) / 1000)} s`,
    };
    console.log(`\n▸ ${name} ${result.outcome} (${result.note})\n${ok ? output : ''}`.trimEnd());
    if (!ok && output) failures.push(`\n▸ Why ${name} failed\n${output}`.trimEnd());
    results.push(result);
  }
}

await Promise.all(Array.from({ length: AT_ONCE }, runLane));

// Last, because the end of a log is what is read, and often all that is kept.
for (const failure of failures) console.log(failure);

console.log();
for (const { name, outcome, note } of results) console.log(`${name.padEnd(12)}${outcome.padEnd(9)}${note}`);
const count = (outcome) => results.filter((result) => result.outcome === outcome).length;
console.log(`suites: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`);
process.exitCode = count('failed') > 0 ? 1 : 0;
