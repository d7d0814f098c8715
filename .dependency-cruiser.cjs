const TESTS = '\\.test\\.tsx?$';
const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from, pathNot: TESTS }, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', '', { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('domain-is-pure', '^src/domain/', { path: '^src/(?!domain/)|node_modules/(react|expo|drizzle|@tanstack)' }),
    forbid('only-screens-know-screens', '^src/(?!screens/|App)', { path: '^src/screens/' }),
    forbid('paper-stays-behind-ui', '^(src/(?!ui/)|adapters|dev)', { path: 'node_modules/react-native-paper' }),
    forbid('app-knows-no-adapter', '^src/', { path: '^(adapters|server)/' }),
    forbid('server-knows-no-app', '^(server|contract)/', { path: '^(src|adapters)/' }),
    forbid('nothing-shipped-from-dev', '^(index|src/|adapters/|contract/|server/)', { path: '^(dev|test|bench)/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dist|build|public|dev/public|dev/build|test-results)/' },
    tsPreCompilationDeps: true,
  },
};
