const BYTECODE_SIZE_LIMIT_BYTES = 4_500_000;
const UNSHIPPED_PATH_PATTERN = /^(dev|test)\//;

interface Bundle {
  bytecodeSizeBytes: number;
  /** Relative to the project directory. */
  sourcePaths: string[];
}

export function findBundleProblems({ bytecodeSizeBytes, sourcePaths }: Bundle): string[] {
  const problems = sourcePaths
    .filter(sourcePath => UNSHIPPED_PATH_PATTERN.test(sourcePath))
    .map(sourcePath => `release bundle must not contain ${sourcePath}`);
  if (bytecodeSizeBytes >= BYTECODE_SIZE_LIMIT_BYTES) {
    problems.push(
      `bytecodeSizeBytes ${bytecodeSizeBytes} must be below ${BYTECODE_SIZE_LIMIT_BYTES}`,
    );
  }
  return problems;
}
