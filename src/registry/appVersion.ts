const VERSION_PATTERN = /^(\d+)\.(\d+)\.(\d+)/;

function parseVersion(version: string): number[] | undefined {
  return VERSION_PATTERN.exec(version)?.slice(1).map(Number);
}

/** Compares `MAJOR.MINOR.PATCH` versions. A `minimumVersion` in another format is never met. */
export function meetsMinimumVersion(appVersion: string, minimumVersion: string): boolean {
  const appParts = parseVersion(appVersion);
  const minimumParts = parseVersion(minimumVersion);
  if (!appParts || !minimumParts) {
    return false;
  }
  const firstDifference = appParts
    .map((part, index) => part - (minimumParts[index] ?? 0))
    .find(difference => difference !== 0);
  return (firstDifference ?? 0) >= 0;
}
