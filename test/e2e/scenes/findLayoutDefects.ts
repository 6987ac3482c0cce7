/**
 * Lists the words that are broken across lines, clipped, or outside their container, and the
 * placeholders that do not fit. It runs in the page, so it references nothing outside itself.
 */
export function findLayoutDefects(): string[] {
  const TOLERANCE_PX = 1;
  const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

  /** Content may exceed a scrolling ancestor along its axis, and `numberOfLines` cuts on purpose. */
  function findOverflow(rect: DOMRect, element: Element): string | undefined {
    let checksWidth = true;
    let checksHeight = true;
    for (let box: Element | null = element; box; box = box.parentElement) {
      const { display, overflowX, overflowY, webkitLineClamp } = getComputedStyle(box);
      const { left, right, top, bottom, width } = box.getBoundingClientRect();
      if (display === 'inline' || width === 0) continue;
      checksWidth &&= overflowX !== 'auto';
      checksHeight &&= overflowY !== 'auto' && webkitLineClamp === 'none';
      if (checksWidth && (rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX)) {
        return 'overflows horizontally';
      }
      const isOutside = rect.top < top - TOLERANCE_PX || rect.bottom > bottom + TOLERANCE_PX;
      if (checksHeight && overflowY === 'hidden' && isOutside) return 'is clipped';
    }
    return undefined;
  }

  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden="true"]');

  function findWordDefects(page: Document): string[] {
    const defects: string[] = [];
    const walker = page.createTreeWalker(page.body, NodeFilter.SHOW_TEXT);
    const range = page.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      if (!element || !isShown(element)) continue;
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(WORD_PATTERN)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
        const isBroken = new Set(rects.map(({ top }) => Math.round(top))).size > 1;
        const defect = isBroken ? 'is broken' : rects[0] && findOverflow(rects[0], element);
        if (defect) defects.push(`"${word}" ${defect}`);
      }
    }
    return defects;
  }

  function isPlaceholderClipped(input: HTMLInputElement): boolean {
    const context = document.createElement('canvas').getContext('2d');
    if (!context) throw new Error('canvas has no 2d context');
    const { fontWeight, fontSize, fontFamily } = getComputedStyle(input);
    context.font = `${fontWeight} ${fontSize} ${fontFamily}`;
    return input.value === '' && context.measureText(input.placeholder).width > input.clientWidth;
  }

  const framePages = [...document.querySelectorAll('iframe')]
    .filter(isShown)
    .flatMap(frame => frame.contentDocument ?? []);
  return [
    ...[document, ...framePages].flatMap(findWordDefects),
    ...[...document.querySelectorAll('input')]
      .filter(input => isShown(input) && isPlaceholderClipped(input))
      .map(input => `placeholder "${input.placeholder}" is clipped`),
  ];
}
