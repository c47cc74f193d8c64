const tests = '\\.test\\.tsx?$';
const server = (...layers) => `^packages/server/src/(${layers.join('|')})/`;
const library = (...names) => `node_modules/(${names.join('|')})/`;
const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from, pathNot: tests }, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', '^(packages|dev)/', { circular: true }),
    forbid('product-holds-no-stand-in', '^packages/', { path: '^(dev|test|bench)/' }),
    forbid('shared-stands-alone', '^packages/shared/', { path: '^packages/(?!shared/)' }),
    forbid('analytics-imports-only-shared', '^packages/analytics/', { path: '^packages/(server|mobile)/' }),
    forbid('analytics-has-no-io', '^packages/(analytics|shared)/', { dependencyTypes: ['core'] }),
    forbid('mobile-imports-only-shared', '^packages/mobile/', { path: '^packages/(server|analytics)/' }),
    forbid('routes-call-controllers', server('routes'), { path: server('services', 'repositories', 'db') }),
    forbid('callers-enter-at-services', server('controllers', 'middleware', 'realtime', 'jobs', 'admin'), {
      path: server('repositories'),
    }),
    forbid('services-know-only-ports', server('services'), {
      path: [
        server('routes', 'controllers', 'middleware', 'realtime', 'jobs', 'admin', 'adapters'),
        library('express', 'socket.io', 'pg', 'pg-boss'),
      ],
    }),
    forbid('repositories-are-the-bottom', server('repositories'), {
      path: server('routes', 'controllers', 'services', 'middleware', 'realtime', 'jobs', 'admin', 'adapters'),
    }),
    forbid('chart-numbers-are-plain', '^packages/mobile/chart/(scales|geometry)/', {
      path: library('react', 'react-native', '@shopify/react-native-skia'),
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(packages|dev)/[^/]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
