/** Layers of `src/`, highest first. A layer imports only from itself and from lower layers. */
const LAYERS = [
  'navigation/(?!routes)',
  'screens/',
  'components/',
  'hooks/',
  'contexts/',
  'services/',
  '(db|platform)/',
  'domain/',
];

const createRule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      createRule(
        'layer-order',
        { path: `^src/${layer}` },
        { path: LAYERS.slice(0, index + 1).map((higherLayer) => `^src/${higherLayer}`) },
      ),
    ),
    createRule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    createRule('route-types', { path: '^src/navigation/routes' }, { path: '^src/screens/' }),
    createRule(
      'no-react-below-contexts',
      { path: '^src/(domain|db|services)/' },
      { path: 'node_modules/(react|react-native|expo[^/]*)/' },
    ),
    createRule('no-node-in-app', { path: '^(src|contract)/' }, { dependencyTypes: ['core'] }),
    createRule(
      'adapters-from-entries',
      { path: '^src/', pathNot: '^src/platform/(common|native)/' },
      { path: '^(src/platform/(common|native)|modules)/' },
    ),
    createRule(
      'native-adapters-from-production-entry',
      { pathNot: '^(index\\.tsx|src/platform/native/|test/)' },
      { path: '^src/platform/native/' },
    ),
    createRule(
      'no-tooling-in-product',
      { pathNot: '^(dev|test|bench)/' },
      { path: '^(dev|test|bench)/' },
    ),
    createRule('app-without-server', { path: '^(src|modules|contract)/' }, { path: '^server/' }),
    createRule('server-without-app', { path: '^(server|contract)/' }, { path: '^(src|modules)/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/dist/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};
