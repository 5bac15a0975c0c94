/** Renders every launcher, launch screen and notification image from assets/icons/. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Aseel/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

/** The mark's share of the visible icon width. */
const MARK_RATIO = 0.78;
/** A launcher shows the central 72 dp of an adaptive icon's 108 dp layers. */
const ADAPTIVE_MARK_RATIO = (MARK_RATIO * 72) / 108;

function renderSource(name: string, size: number): Sharp {
  return sharp(`assets/icons/${name}.svg`).resize(size, size);
}

function renderPaddedMark(size: number, markRatio: number): Sharp {
  const padding = Math.round((size * (1 - markRatio)) / 2);
  return renderSource('mark', size - 2 * padding).extend({
    top: padding,
    bottom: padding,
    left: padding,
    right: padding,
    background: TRANSPARENT,
  });
}

async function renderSquareIcon(size: number): Promise<Sharp> {
  const mark = await renderPaddedMark(size, MARK_RATIO).toBuffer();
  const icon = renderSource('background', size).composite([{ input: mark }]);
  // sharp applies `composite` last, so later operations need a new pipeline.
  return sharp(await icon.toBuffer());
}

async function renderRoundIcon(size: number): Promise<Sharp> {
  const circle = `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  const icon = await renderSquareIcon(size);
  return icon.composite([{ input: Buffer.from(circle), blend: 'dest-in' }]);
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(filePath);
  console.log(filePath);
}

async function generateAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const launcherPath = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    const layerSize = 108 * scale;
    await writePng(`${launcherPath}.png`, await renderRoundIcon(48 * scale));
    await writePng(`${launcherPath}_background.png`, renderSource('background', layerSize));
    await writePng(
      `${launcherPath}_foreground.png`,
      renderPaddedMark(layerSize, ADAPTIVE_MARK_RATIO),
    );
    await writePng(
      `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
      renderSource('notification', 24 * scale),
    );
  }
}

async function generateIosIcons(): Promise<void> {
  // App Store validation rejects an icon with an alpha channel.
  const appIcon = (await renderSquareIcon(1024)).removeAlpha();
  await writePng(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, appIcon);
  for (const scale of [2, 3]) {
    await writePng(
      `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
      await renderRoundIcon(128 * scale),
    );
  }
}

generateAndroidIcons().then(generateIosIcons);
