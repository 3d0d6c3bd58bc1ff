const MOBILE = '^apps/mobile/';
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('product-imports-no-tooling', { path: '^(apps|packages)/' }, { path: '^(dev|test|bench)/' }),
    forbid(
      'nothing-imports-tests-or-benchmarks',
      { path: '^(dev|test|bench)/' },
      { path: '^(test|bench)/', pathNot: '^$1/' },
    ),
    forbid(
      'app-and-server-meet-in-core',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'core-is-pure',
      { path: '^packages/core/', pathNot: '\\.test\\.ts$' },
      { pathNot: '^packages/core/|^node_modules/(geolib|remove-accents|simple-statistics|yup)/' },
    ),
    forbid(
      'routes-only-compose',
      { path: `${MOBILE}app/` },
      { path: `${MOBILE}src/(services|db|platform)/` },
    ),
    forbid('nothing-imports-routes', { path: `${MOBILE}src/` }, { path: `${MOBILE}app/` }),
    forbid(
      'components-go-through-hooks-and-services',
      { path: `${MOBILE}src/components/` },
      { path: `${MOBILE}src/(db|platform)/` },
    ),
    forbid('hooks-draw-nothing', { path: `${MOBILE}src/hooks/` }, { path: `${MOBILE}src/components/` }),
    forbid(
      'services-run-without-a-screen',
      { path: `${MOBILE}src/(services|db|i18n|constants)/` },
      { path: `${MOBILE}src/(components|hooks)/|^node_modules/(react|react-native[^/]*|expo[^/]*)/` },
    ),
    forbid(
      'lower-layers-know-no-services',
      { path: `${MOBILE}src/(db|platform|store|i18n|constants)/` },
      { path: `${MOBILE}src/(components|hooks|services)/` },
    ),
    forbid(
      'only-entries-choose-adapters',
      { path: `${MOBILE}(app|src)/`, pathNot: `${MOBILE}src/platform/expo/` },
      { path: `${MOBILE}src/platform/expo/` },
    ),
    forbid(
      'server-services-know-no-http',
      { path: '^apps/api/src/(services|adapters|db|advice|jobs)/' },
      { path: '^apps/api/src/(routes|middleware)/|^node_modules/express/' },
    ),
    forbid(
      'server-adapters-know-no-services',
      { path: '^apps/api/src/(adapters|db|advice)/' },
      { path: '^apps/api/src/(services|jobs)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps/mobile|dev)/dist/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
