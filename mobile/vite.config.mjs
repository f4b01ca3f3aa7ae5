import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

import { colors, fonts } from './src/theme/brand.js';
import { cutFonts } from './web/plugins/fonts.mjs';
import { installable } from './web/plugins/installable.mjs';
import { laterScreens } from './web/plugins/later.mjs';
import { recentZoneRules } from './web/plugins/zones.mjs';

const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const ONLY_EXPORTS = /mobile\/src\/(components|features|services|utils)\/(?!.*Api\.js$)/;

// Expo imports these for their types alone, and they name modules that do not exist at run time.
const skipTypeDeclarations = {
  name: 'skip-type-declarations',
  load: (id) => (id.includes('expo-modules-core/src/ts-declarations/') ? '' : null),
};

export default defineConfig({
  root: 'web',
  base: '/app/',
  plugins: [
    skipTypeDeclarations,
    laterScreens,
    cutFonts(Object.values(fonts)),
    recentZoneRules,
    installable(colors),
    compression({ include: /\.(css|js|wasm)$/ }),
  ],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
    'process.env': '{}',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
    dedupe: ['intl-messageformat', 'moment', 'moment-timezone'],
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {
      // Lets a part that an index.js exports go with the screens that use it.
      treeshake: { moduleSideEffects: [{ test: ONLY_EXPORTS, sideEffects: false }] },
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false, eval: false, bundlerTimings: false },
    },
  },
});
