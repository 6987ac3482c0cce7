import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { attachments, renderAttachment } from './attachments';
import { portraits, renderPortrait } from './portraits';
import { scenes } from './scenes';
import { renderJpeg } from './svg';
import { renderViolationPhoto } from './violationPhoto';

const OUTPUT_DIRECTORY = path.join(__dirname, '../fixtures/assets');

function writeAsset(fileName: string, content: Uint8Array): Promise<void> {
  return writeFile(path.join(OUTPUT_DIRECTORY, fileName), content);
}

async function generateAssets(): Promise<void> {
  await writeAsset('violation-RK2027004518.jpg', await renderViolationPhoto());
  for (const [name, shapes] of Object.entries(scenes)) {
    await writeAsset(`${name}.jpg`, await renderJpeg(shapes.join('')));
  }
  for (const [name, portrait] of Object.entries(portraits)) {
    await writeAsset(`portrait-${name}.jpg`, await renderPortrait(portrait));
  }
  for (const [name, attachment] of Object.entries(attachments)) {
    await writeAsset(`${name}.pdf`, await renderAttachment(attachment));
  }
}

generateAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
