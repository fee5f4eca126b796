/** A server feature imports only those before it. */
const features =
  'platform tariff accounts geo addresses restaurants jobs drivers support ledger payments calls feedback chat dispatch orders rides books desk privacy'.split(
    ' ',
  );

/** So does a folder of `mobile/component/`. */
const appFeatures =
  'common map home privacy auth jobs addresses payments feedback chat calls support application rides restaurants food history books'.split(
    ' ',
  );
/** These may import any of the features above, and not each other. */
const appRoles = ['driver', 'partner', 'agent'];

const tests = ['\\.test\\.tsx?$', '/testing/', '^server/src/privacy/proof/'];
const wall = (name, from, to) => ({ name, severity: 'error', from, to });
const within = (...folders) => `^server/src/(${folders.join('|')})`;
const inApp = (...folders) => `^mobile/component/(${folders.join('|')})/`;
const anyAppFeature = inApp('[^/]+');

export default {
  forbidden: [
    wall('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] } }),
    // An import that is not resolved would pass every wall below.
    wall(
      'app-imports-resolve',
      { path: '^mobile/' },
      { path: '^@/', pathNot: '^@/assets/dist/', couldNotResolve: true },
    ),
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
    ...appFeatures.map((feature, index) =>
      wall(
        `app-${feature}-imports-only-to-its-left`,
        { path: inApp(feature), pathNot: tests },
        { path: anyAppFeature, pathNot: inApp(...appFeatures.slice(0, index + 1)) },
      ),
    ),
    wall(
      'app-roles-do-not-import-each-other',
      { path: inApp(...appRoles), pathNot: tests },
      { path: anyAppFeature, pathNot: inApp(...appFeatures, '$1') },
    ),
    wall(
      'a-new-app-feature-needs-its-place-in-appFeatures',
      { path: anyAppFeature, pathNot: inApp(...appFeatures, ...appRoles) },
      { path: '^mobile/' },
    ),
    wall(
      'app-features-do-not-import-the-root',
      { path: '^mobile/component/', pathNot: tests },
      { path: '^mobile/app/' },
    ),
    wall(
      'app-services-do-not-import-features',
      { path: '^mobile/(services|store|utils|i18n|environment)/', pathNot: tests },
      { path: '^mobile/(app|component)/' },
    ),
    // A feature's screens.ts loads its screens, so a screen that imported it would close a circle.
    wall(
      'only-the-root-imports-screens-ts',
      { pathNot: ['^mobile/app/', ...tests] },
      { path: `${anyAppFeature}screens\\.ts$` },
    ),
    wall(
      'no-cycles-among-screens',
      { path: '^mobile/component/' },
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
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
    tsConfig: { fileName: `${import.meta.dirname}/scripts/tsconfig.walls.json` },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
