// Builds both release bundles as the phone builds do, and checks their size and contents.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleProblems } from './findBundleProblems';

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function buildBundle(platform: 'android' | 'ios'): string[] {
  const outputDirectory = `build/bundles/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  const metroOptions = Object.entries({
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
  }).map(([name, value]) => `--${name}=${value}`);
  execFileSync('node_modules/.bin/react-native', ['bundle', ...metroOptions], { stdio: 'inherit' });
  execFileSync(
    HERMESC_PATH,
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const bytecodeSizeBytes = statSync(bytecodePath).size;
  console.log(`${platform}: ${sources.length} modules, ${bytecodeSizeBytes} bytes of bytecode`);

  const sourcePaths = sources.map(source => path.relative(process.cwd(), source));
  return findBundleProblems({ bytecodeSizeBytes, sourcePaths }).map(
    problem => `${platform}: ${problem}`,
  );
}

const problems = [...buildBundle('android'), ...buildBundle('ios')];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
