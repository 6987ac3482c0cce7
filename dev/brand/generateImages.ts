// Renders the app icons, the launch logo and the map pin from the drawings in this directory.
// Android's icons are vector drawables with the paths of logo.svg, so they need no raster image.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ASSET_CATALOG = 'ios/Pozornik/Images.xcassets';
const APP_ICON_SIZE_PX = 1024;
const SCALES = [1, 2, 3];

const ICON_BACKGROUND = `<svg xmlns="http://www.w3.org/2000/svg" width="${APP_ICON_SIZE_PX}" height="${APP_ICON_SIZE_PX}">
  <linearGradient id="banner" x2="1" y2="1"><stop stop-color="#0F172A"/><stop offset="1" stop-color="#14306B"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#banner)"/>
</svg>`;

async function renderDrawing(fileName: string, widthPx: number): Promise<Sharp> {
  const drawing = await readFile(path.join(__dirname, fileName));
  return sharp(drawing, { density: 2400 }).resize({ width: widthPx });
}

async function writeImage(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeScaledImages(fileName: string, widthPt: number, outputPathPrefix: string) {
  for (const scale of SCALES) {
    const suffix = scale === 1 ? '' : `@${scale}x`;
    await writeImage(
      await renderDrawing(fileName, widthPt * scale),
      `${outputPathPrefix}${suffix}.png`,
    );
  }
}

async function generateImages(): Promise<void> {
  const logo = await (await renderDrawing('logo.svg', 552)).toBuffer();
  const icon = await sharp(Buffer.from(ICON_BACKGROUND))
    .composite([{ input: logo }])
    .toBuffer();
  // The App Store refuses an icon with an alpha channel.
  await writeImage(sharp(icon).removeAlpha(), `${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`);
  await writeScaledImages('logo.svg', 96, `${ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo`);
  await writeScaledImages('mapPin.svg', 40, 'src/device/native/images/mapPin');
}

void generateImages();
