import { findBundleProblems } from './findBundleProblems';

it('accepts app and library sources below the size limit', () => {
  const sourcePaths = ['index.js', 'src/device/types.ts', 'node_modules/axios/dev/index.js'];

  expect(findBundleProblems({ bytecodeSizeBytes: 4_499_999, sourcePaths })).toEqual([]);
});

it('refuses bytecode at the size limit', () => {
  expect(findBundleProblems({ bytecodeSizeBytes: 4_500_000, sourcePaths: [] })).toEqual([
    'bytecodeSizeBytes 4500000 must be below 4500000',
  ]);
});

it.each(['dev/index.js', 'test/fakes/device.ts'])(
  'refuses a bundle that contains %s',
  sourcePath => {
    expect(findBundleProblems({ bytecodeSizeBytes: 1, sourcePaths: [sourcePath] })).toEqual([
      `release bundle must not contain ${sourcePath}`,
    ]);
  },
);
