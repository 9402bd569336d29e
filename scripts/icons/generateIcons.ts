import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { exitWithError } from '../exitWithError';
import {
  createBackgroundSvg,
  createIconSvg,
  createMarkDrawable,
  LAUNCHER_LAYOUT,
  NOTIFICATION_LAYOUT,
} from './iconSources';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
/** For Android 7, which has no adaptive icons. */
const LEGACY_ICON_SIZE_DP = 48;

const IOS_ICON_DIRECTORY = 'ios/Sotto/Images.xcassets/AppIcon.appiconset';
const IOS_ICONS = [
  ...[20, 29, 40, 60].flatMap(sizePt =>
    [2, 3].map(scale => ({ idiom: 'iphone', sizePt, scale })),
  ),
  { idiom: 'ios-marketing', sizePt: 1024, scale: 1 },
];

const ARTWORK_PATH = 'src/assets/images/lock-screen-artwork.png';
const ARTWORK_SIZE_PX = 512;

function renderSvg(svg: string, sizePx: number) {
  return sharp(Buffer.from(svg))
    .resize(sizePx)
    .png({ compressionLevel: 9, adaptiveFiltering: true });
}

/** The App Store rejects an icon that has an alpha channel. */
function renderOpaqueIcon(sizePx: number) {
  return renderSvg(createIconSvg('square'), sizePx).removeAlpha();
}

async function writeAndroidIcons() {
  const drawableDirectory = `${ANDROID_RESOURCE_DIRECTORY}/drawable`;
  writeFileSync(
    `${drawableDirectory}/ic_launcher_foreground.xml`,
    createMarkDrawable(LAUNCHER_LAYOUT),
  );
  writeFileSync(
    `${drawableDirectory}/ic_notification.xml`,
    createMarkDrawable(NOTIFICATION_LAYOUT),
  );

  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const directory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
    const legacyIcon = renderSvg(
      createIconSvg('circle'),
      LEGACY_ICON_SIZE_DP * scale,
    );
    const background = renderSvg(
      createBackgroundSvg(),
      LAUNCHER_LAYOUT.canvasSize * scale,
    );
    await legacyIcon.toFile(`${directory}/ic_launcher.png`);
    await background.toFile(`${directory}/ic_launcher_background.png`);
  }
}

async function writeIosIcons() {
  const images = [];
  for (const { idiom, sizePt, scale } of IOS_ICONS) {
    const filename = `icon-${sizePt}@${scale}x.png`;
    await renderOpaqueIcon(sizePt * scale).toFile(
      `${IOS_ICON_DIRECTORY}/${filename}`,
    );
    images.push({
      filename,
      idiom,
      scale: `${scale}x`,
      size: `${sizePt}x${sizePt}`,
    });
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeFileSync(
    `${IOS_ICON_DIRECTORY}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function generateIcons() {
  await writeAndroidIcons();
  await writeIosIcons();
  await renderOpaqueIcon(ARTWORK_SIZE_PX).toFile(ARTWORK_PATH);
}

generateIcons().catch(exitWithError);
