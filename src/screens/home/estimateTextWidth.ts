const NARROW_CHARACTERS = /[fijlrt .,:'!ј-]/;
const WIDE_CHARACTERS = /[mwжшљњмф\p{Lu}]/u;

/** Average advance widths of the system fonts at medium and bold weights, in em. */
function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.test(character)) {
    return 0.33;
  }
  return WIDE_CHARACTERS.test(character) ? 0.8 : 0.58;
}

/** Columns are chosen before any text is laid out, so that Home does not reflow as it appears. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return (
    [...text].reduce((sum, character) => sum + estimateCharacterWidth(character), 0) * fontSize
  );
}
