// Draws the app's mark, a ticket with rising bars, into both native projects and the web app.
// Run with `node mobile/assets/draw-icons.mjs`.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const PAGE = '#000000';
const ACCENT = '#FFCC00';

// On Android's 108-unit icon grid, inside the circle that every launcher keeps.
const TICKET =
  'M33,36 H75 A5,5 0 0 1 80,41 V49 A5,5 0 0 0 80,59 V67 A5,5 0 0 1 75,72 ' +
  'H33 A5,5 0 0 1 28,67 V59 A5,5 0 0 0 28,49 V41 A5,5 0 0 1 33,36 Z';
const bar = (left, top) => `M${left},${top} a3,3 0 0 1 6,0 V62 a3,3 0 0 1 -6,0 Z`;
const MARK = [TICKET, bar(41, 57), bar(51, 52), bar(61, 46)].join(' ');

const inApp = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** `margin` is how much of the grid is cut from each side. */
const picture = (pixels, margin) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
        viewBox="${margin} ${margin} ${108 - 2 * margin} ${108 - 2 * margin}">
        <path d="${MARK}" fill="${ACCENT}" fill-rule="evenodd"/>
      </svg>`,
    ),
  );

const drawable = (name, dp, margin, color) =>
  writeFile(
    inApp(`android/app/src/main/res/drawable/${name}.xml`),
    `<!-- Written by assets/draw-icons.mjs -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${108 - 2 * margin}"
    android:viewportHeight="${108 - 2 * margin}">
    <group android:translateX="${-margin}" android:translateY="${-margin}">
        <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${MARK}" />
    </group>
</vector>
`,
  );

const catalogue = (path) => inApp(`ios/EventSales/Images.xcassets/${path}`);

await drawable('ic_launcher_foreground', 108, 0, ACCENT);
await drawable('ic_notification', 24, 26, '#FFFFFF');
// The App Store refuses an icon that has an alpha channel.
await picture(1024, 17)
  .flatten({ background: PAGE })
  .toFile(catalogue('AppIcon.appiconset/AppIcon.png'));
for (const scale of [2, 3]) {
  await picture(120 * scale, 26).toFile(catalogue(`LaunchMark.imageset/LaunchMark@${scale}x.png`));
}
// The mark stays within the circle that a maskable icon keeps.
for (const pixels of [180, 192, 512]) {
  await picture(pixels, 13)
    .flatten({ background: PAGE })
    .png({ palette: true })
    .toFile(inApp(`web/public/icon-${pixels}.png`));
}
