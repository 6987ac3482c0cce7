import {
  getMaxFontScale,
  SCREEN_TITLE_MAX_FONT_SCALE,
  TAB_LABEL_MAX_FONT_SCALE,
} from '../../src/theme/typography';

// React Native for Web renders `Text` as an element with `dir`, and nested `Text` as a span.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input:not(dialog *), textarea';

/** Mirrors the app's `maxFontSizeMultiplier` props, which React Native for Web drops. */
function getElementMaxFontScale(element: Element, fontSize: number): number {
  if (element.matches('[role="tablist"] *')) return TAB_LABEL_MAX_FONT_SCALE;
  if (element.matches('[data-testid="screen-title"]')) return SCREEN_TITLE_MAX_FONT_SCALE;
  return getMaxFontScale(fontSize);
}

function scaleText(fontScale: number) {
  // Without this class the computed values are the app's own. See preview.css.
  document.documentElement.classList.remove('font-scaled');
  const measurements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map(element => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });

  for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
    const maxScale = getElementMaxFontScale(element, parseFloat(fontSize));
    const scale = fontFamily.includes('Ionicons') ? 1 : Math.min(fontScale, maxScale);
    element.dataset.scaledText = '';
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty(
      '--line-height',
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    );
  }
  document.documentElement.classList.add('font-scaled');
}

/** Enlarges text as a phone's text size setting does, which React Native for Web ignores. */
export function applyFontScale(fontScale: number): void {
  new MutationObserver(() => scaleText(fontScale)).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
