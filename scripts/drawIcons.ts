// Draws the mark of src/components/Logo.tsx into the icons and launch images of ios/ and android/.
import {writeFile} from 'node:fs/promises';
import sharp, {type Sharp} from 'sharp';
import {DEFAULT_APPEARANCE} from '../src/themes/appearance';
import {COLOR_SCHEMES, getPalette, type Colors} from '../src/themes/palettes';
import {resolveFromRoot} from './lib/paths';
import {runScript} from './lib/runScript';

const IOS_ASSETS_DIRECTORY = resolveFromRoot('ios/Tickset/Images.xcassets');
const ANDROID_RESOURCES_DIRECTORY = resolveFromRoot('android/app/src/main/res');

/** The tile is as large as the visible part of an Android adaptive icon, in dp. */
const TILE_SIZE = 72;
const CHECK_PATH = 'M20.5,37.5 L31,48 L51.5,25.5';
const CHECK_STROKE_WIDTH = 7.5;
const LAUNCH_LOGO_SIZE_POINTS = 96;
const LAUNCH_CORNER_RADIUS = 0.3 * TILE_SIZE;

function drawTile(colors: Colors, sizePixels: number, cornerRadius: number): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}">
    <linearGradient id="fill" x2="1" y2="1">
      <stop stop-color="${colors.accent}"/>
      <stop offset="1" stop-color="${colors.accentSecondary}"/>
    </linearGradient>
    <rect width="${TILE_SIZE}" height="${TILE_SIZE}" rx="${cornerRadius}" fill="url(#fill)"/>
    <path d="${CHECK_PATH}" fill="none" stroke="${colors.surface}" stroke-width="${CHECK_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** Returns a white check mark, centred in a viewport of `viewportSize` tile units. */
function createCheckDrawable(sizeDp: number, viewportSize: number): string {
  const offset = (viewportSize - TILE_SIZE) / 2;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${sizeDp}dp"
  android:height="${sizeDp}dp"
  android:viewportWidth="${viewportSize}"
  android:viewportHeight="${viewportSize}">
  <group android:translateX="${offset}" android:translateY="${offset}">
    <path
      android:pathData="${CHECK_PATH}"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="${CHECK_STROKE_WIDTH}" />
  </group>
</vector>
`;
}

function createLogoColors(colors: Colors): string {
  return `<resources>
  <color name="logo_start">${colors.accent}</color>
  <color name="logo_end">${colors.accentSecondary}</color>
</resources>
`;
}

function writeAndroidResource(resourcePath: string, xml: string): Promise<void> {
  const notice = '<!-- Written by `npm run icons`. -->\n';
  return writeFile(`${ANDROID_RESOURCES_DIRECTORY}/${resourcePath}`, notice + xml);
}

runScript(async () => {
  const iconColors = getPalette(DEFAULT_APPEARANCE.themeName, 'light').colors;

  // App Store Connect rejects an icon that has an alpha channel.
  await drawTile(iconColors, 1024, 0)
    .removeAlpha()
    .toFile(`${IOS_ASSETS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);
  for (const colorScheme of COLOR_SCHEMES) {
    const {colors} = getPalette(DEFAULT_APPEARANCE.themeName, colorScheme);
    for (const scale of [2, 3]) {
      await drawTile(colors, LAUNCH_LOGO_SIZE_POINTS * scale, LAUNCH_CORNER_RADIUS).toFile(
        `${IOS_ASSETS_DIRECTORY}/LaunchLogo.imageset/${colorScheme}@${scale}x.png`,
      );
    }
  }

  await writeAndroidResource('values/logo_colors.xml', createLogoColors(iconColors));
  await writeAndroidResource('drawable/ic_launcher_foreground.xml', createCheckDrawable(108, 108));
  await writeAndroidResource('drawable/ic_notification.xml', createCheckDrawable(24, 44));
});
