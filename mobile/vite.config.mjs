import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];

// Expo imports these for their types alone, and they name modules that do not exist at run time.
const skipTypeDeclarations = {
  name: 'skip-type-declarations',
  load: (id) => (id.includes('expo-modules-core/src/ts-declarations/') ? '' : null),
};

export default defineConfig({
  root: 'web',
  base: '/app/',
  plugins: [skipTypeDeclarations, compression({ include: /\.(js|ttf)$/ })],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
    'process.env': '{}',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
    dedupe: ['moment', 'moment-timezone'],
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false, eval: false, bundlerTimings: false },
    },
  },
});
