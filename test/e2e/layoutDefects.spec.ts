import { expect, test } from '@playwright/test';
import { findLayoutDefects } from './scenes/findLayoutDefects';

const CASES = [
  { style: 'width: 40px; overflow-wrap: break-word', expected: ['"Обавјештења" is broken'] },
  { style: 'width: 40px', expected: ['"Обавјештења" overflows horizontally'] },
  { style: 'height: 6px; overflow: hidden', expected: ['"Обавјештења" is clipped'] },
  { style: 'width: 40px; overflow-x: auto', expected: [] },
];

for (const { style, expected } of CASES) {
  test(`findLayoutDefects finds ${expected.length} in a box with ${style}`, async ({ page }) => {
    await page.setContent(`<div style="${style}">Обавјештења</div>`);

    expect(await page.evaluate(findLayoutDefects)).toEqual(expected);
  });
}
