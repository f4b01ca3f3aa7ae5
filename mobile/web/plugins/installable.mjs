import { VitePWA } from 'vite-plugin-pwa';

const icon = (pixels, purpose) => ({
  src: `icon-${pixels}.png`,
  sizes: `${pixels}x${pixels}`,
  type: 'image/png',
  purpose,
});

/** The manifest, and a service worker that stores the files of this build and nothing else. */
export const installable = (colors) =>
  VitePWA({
    injectRegister: false,
    includeManifestIcons: false,
    manifest: {
      id: '/app/',
      name: 'Event Sales',
      short_name: 'Event Sales',
      display: 'standalone',
      background_color: colors.page,
      theme_color: colors.card,
      icons: [icon(192, 'any'), icon(512, 'any'), icon(512, 'maskable')],
    },
    workbox: {
      globPatterns: ['index.html', 'assets/*.{js,css,woff2,svg}'],
      // Few people scan or share pictures, so those large libraries are fetched on first use.
      globIgnores: ['assets/{decoder,html2canvas}*'],
      navigateFallbackDenylist: [/^[^?]*\.\w+$/],
      maximumFileSizeToCacheInBytes: 4_000_000,
      inlineWorkboxRuntime: true,
      // A release takes over once it is stored whole. Open pages run on, and offer to reload.
      skipWaiting: true,
      clientsClaim: true,
    },
  });
