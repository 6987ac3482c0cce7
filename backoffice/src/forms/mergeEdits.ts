import { removeEmptyValues } from '../api/removeEmptyValues';

type Values = Record<string, unknown>;

function isEqual(first: unknown, second: unknown): boolean {
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) {
    return first === second;
  }
  return Object.keys({ ...first, ...second }).every(key =>
    isEqual((first as Values)[key], (second as Values)[key]),
  );
}

/**
 * Applies the user's edits of `original` to `latest`, which a colleague saved meanwhile. Each
 * top-level property is taken whole, so that two lists of fields are never interleaved.
 */
export function mergeEdits(original: Values, edited: Values, latest: Values): Values {
  const [before, after] = [removeEmptyValues(original), removeEmptyValues(edited)];
  const editedEntries = Object.entries(edited).filter(
    ([name]) => !isEqual(before[name], after[name]),
  );
  return { ...latest, ...Object.fromEntries(editedEntries) };
}
