function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isEmpty(value: unknown): boolean {
  return value == null || value === '' || (isObject(value) && Object.keys(value).length === 0);
}

function cleanValue(value: unknown): unknown {
  if (Array.isArray(value)) {
    return value.map(cleanValue);
  }
  return isObject(value) ? removeEmptyValues(value) : value;
}

/**
 * Drops the properties that blank inputs leave behind, at any depth. Array items are kept, so that
 * the indexes in the server's error paths match the form's.
 */
export function removeEmptyValues(record: object = {}): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(record)
      .map(([name, value]) => [name, cleanValue(value)] as const)
      .filter(([, value]) => !isEmpty(value)),
  );
}
