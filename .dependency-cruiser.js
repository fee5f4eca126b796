/** A server feature imports only those before it. */
const features =
  'platform tariff accounts geo addresses restaurants jobs drivers support ledger payments calls feedback dispatch orders rides books desk privacy'.split(
    ' ',
  );

const tests = ['\\.test\\.tsx?$', '/testing/', '^server/src/privacy/proof/'];
const wall = (name, from, to) => ({ name, severity: 'error', from, to });
const within = (...folders) => `^server/src/(${folders.join('|')})`;

export default {
  forbidden: [
    wall('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] } }),
    wall('contract-imports-nothing-of-ours', { path: '^contract/' }, { path: '^(server|mobile)/' }),
    wall('app-and-server-meet-only-in-the-contract', { path: '^mobile/' }, { path: '^server/' }),
    wall('server-and-app-meet-only-in-the-contract', { path: '^server/' }, { path: '^mobile/' }),
    ...features.map((feature, index) =>
      wall(
        `${feature}-imports-only-to-its-left`,
        { path: within(`${feature}/`), pathNot: tests },
        { path: within(...features.slice(index + 1).map((name) => `${name}/`), 'app\\.ts', 'cli/') },
      ),
    ),
    wall('only-the-command-runs-the-demo', { pathNot: [within('cli/', 'demo/'), ...tests] }, { path: within('demo/') }),
    wall(
      'logic-does-not-import-routes',
      { path: within(...features), pathNot: ['routes\\.ts$', ...tests] },
      { path: '^server/.*routes\\.ts$' },
    ),
    wall('source-does-not-import-tests', { pathNot: tests }, { path: tests, pathNot: 'node_modules' }),
    wall(
      'one-folder-holds-phone-numbers',
      { pathNot: [within('accounts/phones/'), ...tests] },
      { path: within('accounts/phones/tables') },
    ),
    wall(
      'only-the-call-router-reads-a-number-back',
      { pathNot: [within('calls/router/'), ...tests] },
      { path: within('accounts/phones/reveal') },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^mobile/(dist|\\.cache|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: `${import.meta.dirname}/mobile/tsconfig.json` },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
