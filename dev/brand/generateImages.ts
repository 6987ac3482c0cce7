// Renders the app icons, the launch logo and the map pin from their SVG drawings.
// Android's icons are vector drawables with the paths of logo.svg, so they need no raster image.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const LOGO_PATH = 'backoffice/public/logo.svg';
const MAP_PIN_PATH = 'dev/brand/mapPin.svg';
const ASSET_CATALOG = 'ios/Pozornik/Images.xcassets';
const APP_ICON_SIZE_PX = 1024;
const SCALES = [1, 2, 3];

const ICON_BACKGROUND = `<svg xmlns="http://www.w3.org/2000/svg" width="${APP_ICON_SIZE_PX}" height="${APP_ICON_SIZE_PX}">
  <linearGradient id="banner" x2="1" y2="1"><stop stop-color="#0F172A"/><stop offset="1" stop-color="#14306B"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#banner)"/>
</svg>`;

function renderDrawing(drawingPath: string, widthPx: number): Sharp {
  return sharp(drawingPath, { density: 2400 }).resize({ width: widthPx });
}

async function writeImage(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeScaledImages(drawingPath: string, widthPt: number, outputPathPrefix: string) {
  for (const scale of SCALES) {
    const suffix = scale === 1 ? '' : `@${scale}x`;
    await writeImage(
      renderDrawing(drawingPath, widthPt * scale),
      `${outputPathPrefix}${suffix}.png`,
    );
  }
}

async function generateImages(): Promise<void> {
  const logo = await renderDrawing(LOGO_PATH, 552).toBuffer();
  const icon = await sharp(Buffer.from(ICON_BACKGROUND))
    .composite([{ input: logo }])
    .toBuffer();
  // The App Store refuses an icon with an alpha channel.
  await writeImage(sharp(icon).removeAlpha(), `${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`);
  await writeScaledImages(LOGO_PATH, 96, `${ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo`);
  await writeScaledImages(MAP_PIN_PATH, 40, 'src/device/native/images/mapPin');
}

void generateImages();
