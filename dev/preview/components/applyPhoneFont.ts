const FONT_URLS = import.meta.glob<string>(
  '../../../node_modules/@fontsource/roboto/files/roboto-{latin,latin-ext,cyrillic}-{400,700}-normal.woff2',
  { eager: true, exhaustive: true, query: '?url', import: 'default' },
);

// Fetched at startup, so that they are at hand offline.
const fontFiles = Promise.all(
  Object.entries(FONT_URLS).map(async ([path, url]) => ({
    weight: path.includes('-700-') ? '700' : '400',
    data: await (await fetch(url)).arrayBuffer(),
  })),
).catch(() => []);

/** Adds Roboto from memory, since an article's content security policy blocks font requests. */
export async function applyPhoneFont(frameDocument: Document): Promise<void> {
  for (const { weight, data } of await fontFiles) {
    frameDocument.fonts.add(new FontFace('Roboto', data, { weight }));
  }
  frameDocument.body.style.fontFamily = 'Roboto, sans-serif';
}
