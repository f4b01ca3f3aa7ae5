// Where the lint step's search for unused files, exports and packages starts.
export default {
  ignoreBinaries: ['unshare'],
  workspaces: {
    '.': {
      entry: [
        '{server,e2e,scripts}/**/*.test.js',
        'scripts/test-worker.js',
        'server/src/commands/*.js',
        'server/src/features/*/*routes.js',
      ],
      project: ['{bench,e2e,scripts,server}/**/*.{js,cjs}'],
      // The first is read as files. Fastify uses the second, which is listed to hold it at its last
      // release for Node 20.
      ignoreDependencies: ['tree-sitter-wasms', 'light-my-request'],
    },
    core: { entry: ['test/*.test.js'], includeEntryExports: true },
    mobile: {
      entry: [
        'src/**/*.web.js',
        'web/{main,later,standIns}.js',
        'web/public/*.js',
        'native-checks/*.test.js',
        'native-checks/support/*.cjs',
        'assets/*.mjs',
      ],
      vite: false,
      // The font is read as files, Jest and Metro bring their transformers, and core imports the other two.
      ignoreDependencies: [
        '@fontsource-variable/outfit',
        'babel-jest',
        'metro-transform-worker',
        'intl-messageformat',
        'moment',
      ],
    },
  },
};
