import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { getChromiumLaunchOptions } from '../../dev/stack/chromium';
import { darkColors, lightColors } from '../../src/theme/colors';
import { getScenePath, README_IMAGES_DIRECTORY } from './paths';

const ENGLISH = 'english-390-100-light';
const CYRILLIC = 'cyrillic-390-100-light';
const DARK_CYRILLIC = 'cyrillic-390-100-dark';

const SCENE_PATHS = {
  'app.png': [
    getScenePath(ENGLISH, 'home'),
    getScenePath(ENGLISH, 'violation-result'),
    getScenePath(ENGLISH, 'crime-photos'),
    getScenePath(ENGLISH, 'report-reply'),
    getScenePath(DARK_CYRILLIC, 'emergency'),
  ],
  'more.png': [
    getScenePath(ENGLISH, 'news'),
    getScenePath(ENGLISH, 'units'),
    getScenePath(ENGLISH, 'notices'),
    getScenePath(ENGLISH, 'sms'),
    getScenePath(CYRILLIC, 'service-form'),
  ],
};

const STATUS_BAR_HEIGHT_PX = 44;
const HOME_BAR_HEIGHT_PX = 20;
const FONT_PATH = require.resolve('@fontsource/roboto/files/roboto-latin-500-normal.woff2');

const STYLE_SHEET = `
  @font-face { font-family: Roboto; src: url(data:font/woff2;base64,${readFileSync(FONT_PATH, 'base64')}); }
  body { margin: 0; }
  main { display: flex; gap: 36px; width: max-content; padding: 56px; background: ${lightColors.divider}; }
  figure { position: relative; margin: 0; padding: 8px; border-radius: 52px; background: ${lightColors.text};
    box-shadow: 0 0 0 2px ${darkColors.selectedSegment}, 0 16px 24px ${lightColors.shadow}; }
  img { display: block; border-radius: 44px; }
  header { position: absolute; inset: 24px 40px auto 48px; display: flex; align-items: center;
    justify-content: space-between; font: 16px Roboto; }
  footer { position: absolute; inset: auto 136px 15px; height: 5px; border-radius: 3px; background: ${lightColors.inputBorder}; }`;

const STATUS_ICONS = `<svg width="52" height="13" fill="currentColor">
  <path d="M0 9h3v4H0zM5 6h3v7H5zM10 3h3v10h-3zM15 0h3v13h-3zM50 4h2v5h-2z"/>
  <rect x="26" width="23" height="13" rx="4"/></svg>`;

async function readLeftEdgeColor(scenePath: string, top: number) {
  const pixel = sharp(scenePath).extract({ left: 0, top, width: 1, height: 1 });
  const [r = 0, g = 0, b = 0] = await pixel.raw().toBuffer();
  return { r, g, b };
}

/** Adds the system's bars in the colors of the scene's top and bottom edges. */
async function buildPhoneHtml(scenePath: string): Promise<string> {
  const { height } = await sharp(scenePath).metadata();
  const topColor = await readLeftEdgeColor(scenePath, 0);
  const bottomColor = await readLeftEdgeColor(scenePath, height - 1);
  const withStatusBar = await sharp(scenePath)
    .extend({ top: STATUS_BAR_HEIGHT_PX, extendWith: 'copy' })
    .toBuffer();
  const image = await sharp(withStatusBar)
    .extend({ bottom: HOME_BAR_HEIGHT_PX, background: bottomColor })
    .toBuffer();
  const { text } = topColor.r < 128 ? darkColors : lightColors;
  return `<figure><img src="data:image/png;base64,${image.toString('base64')}">
    <header style="color: ${text}">9:41 ${STATUS_ICONS}</header><footer></footer></figure>`;
}

/** Writes each image whose scenes were all captured, so a filtered run leaves the others alone. */
export async function writeReadmeImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const [fileName, scenePaths] of Object.entries(SCENE_PATHS)) {
    if (!scenePaths.every(scenePath => existsSync(scenePath))) continue;
    const phones = await Promise.all(scenePaths.map(buildPhoneHtml));
    await page.setContent(`<style>${STYLE_SHEET}</style><main>${phones.join('')}</main>`);
    await sharp(await page.locator('main').screenshot())
      .png({ palette: true })
      .toFile(path.join(README_IMAGES_DIRECTORY, fileName));
  }
  await browser.close();
}
