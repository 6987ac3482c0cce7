import * as v from 'valibot';

function compilePattern(pattern: string): RegExp {
  return new RegExp(`^(?:${pattern})$`, 'u');
}

function canCompilePattern(pattern: string): boolean {
  try {
    // Compiled without anchors: the anchoring group would balance a pattern such as `a)(b`.
    new RegExp(pattern, 'u');
    return true;
  } catch {
    return false;
  }
}

export const patternSchema = v.pipe(v.string(), v.check(canCompilePattern));

/** Matches the whole of `value`. An absent or empty `pattern` accepts every value. */
export function matchesPattern(value: string, pattern: string | null | undefined): boolean {
  return !pattern || compilePattern(pattern).test(value);
}
