import {
  getMaxFontScale,
  GUTTER,
  radius,
  spacing,
  typography,
  type Colors,
  type TextVariant,
} from '../../theme';

const PHOTO_ICON_PATH = 'M4 4h16v16H4zM4 17l5-5 4 4 3-3 4 4M15.5 8.5h.01';
const DOCUMENT_ICON_PATH = 'M14 3H6v18h12V7zM14 3v4h4M9 13h6M9 17h6';

/** Long text is set with more leading than the interface's short labels. */
const BODY_LINE_HEIGHT = 1.55;

function buildIconImage(path: string, color: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${path}" fill="none" stroke="${color}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

/** Styles the elements that the server's sanitizer allows, and the classes that the app adds. */
export function buildStyleSheet(colors: Colors, fontScale: number): string {
  const scaleFont = (size: number) => size * Math.min(fontScale, getMaxFontScale(size));

  function buildFont(variant: TextVariant): string {
    const { fontSize, lineHeight, fontWeight } = typography[variant];
    const bodySize = typography.input.fontSize;
    // Large styles grow less than the body, but a heading must not end up smaller than its text.
    const scaledSize = Math.max(scaleFont(fontSize), scaleFont(Math.min(fontSize, bodySize)));
    return `font-size: ${scaledSize}px; line-height: ${lineHeight / fontSize}; font-weight: ${fontWeight};`;
  }

  return `
* { box-sizing: border-box; }
html { background: ${colors.background}; -webkit-text-size-adjust: 100%; -webkit-touch-callout: none; }
body {
  ${buildFont('input')} line-height: ${BODY_LINE_HEIGHT};
  margin: 0; padding: ${spacing.xs}px ${GUTTER}px ${spacing.xl}px;
  font-family: -apple-system, Roboto, sans-serif; color: ${colors.text}; overflow-wrap: break-word;
}
body > :first-child { margin-top: 0; }
p, ul, ol, blockquote, pre, figure, .photo, .table-frame { margin: 0 0 ${spacing.lg}px; }
h1 { ${buildFont('title')} margin: 0 0 ${spacing.sm}px; }
h2 { ${buildFont('subtitle')} }
h3, h4, h5, h6 { ${buildFont('heading')} }
h2, h3, h4, h5, h6 { margin: ${spacing.xl}px 0 ${spacing.sm}px; }
ul, ol { padding-left: 1.4em; }
li { margin-bottom: ${spacing.xs}px; }
li::marker { color: ${colors.textSecondary}; }
li > p, td > p, th > p, blockquote > :last-child { margin-bottom: 0; }
a[href] { color: ${colors.primary}; -webkit-tap-highlight-color: ${colors.shadow}; }
mark { background: ${colors.warningTint}; color: ${colors.warning}; }
hr { margin: ${spacing.xl}px 0; border: 0; border-top: 1px solid ${colors.divider}; }
pre { white-space: pre-wrap; }
blockquote { padding: ${spacing.xs}px 0 ${spacing.xs}px ${spacing.lg}px; border-left: 3px solid ${colors.accent}; font-weight: 500; }
figcaption, caption, .date { ${buildFont('label')} font-weight: 400; color: ${colors.textSecondary}; }
img { max-width: 100%; }
.photo {
  display: grid; align-items: center; min-height: 120px; overflow: hidden; border-radius: ${radius.card}px;
  background: ${buildIconImage(PHOTO_ICON_PATH, colors.inputBorder)} center / 28px no-repeat ${colors.divider};
}
.photo img { display: block; min-width: 100%; background: ${colors.signFace}; }
.cover img, .gallery img { min-height: 100%; max-height: 100%; object-fit: cover; background: none; }
.cover .photo { display: block; aspect-ratio: 16 / 9; }
.gallery { display: grid; grid-template-columns: 1fr 1fr; gap: ${spacing.sm}px; margin-bottom: ${spacing.lg}px; }
.gallery .photo { display: block; min-height: 0; margin: 0; aspect-ratio: 4 / 3; }
.gallery .photo:last-child:nth-child(odd) { grid-column: span 2; aspect-ratio: 16 / 9; }
.table-frame { overflow-x: auto; border-radius: ${radius.card}px; background: ${colors.surface}; }
table { ${buildFont('label')} font-weight: 400; min-width: 100%; border-collapse: collapse; }
th, td { padding: ${spacing.md}px; text-align: left; vertical-align: top; }
tr + tr, thead + tbody { border-top: 1px solid ${colors.divider}; }
.category { ${buildFont('labelStrong')} margin-bottom: ${spacing.xs}px; color: ${colors.primary}; }
a.attachment {
  ${buildFont('bodyStrong')}
  display: block; margin-bottom: ${spacing.sm}px; padding: ${spacing.md}px ${spacing.lg}px ${spacing.md}px 56px;
  border-radius: ${radius.card}px; color: ${colors.text}; text-decoration: none;
  background: ${buildIconImage(DOCUMENT_ICON_PATH, colors.primary)} ${spacing.lg}px center / 28px no-repeat ${colors.surface};
}
.attachment small { ${buildFont('caption')} display: block; color: ${colors.textSecondary}; }
`;
}
