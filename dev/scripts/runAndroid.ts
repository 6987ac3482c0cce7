import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { findExecutable, runCommand } from '../stack/commands';
import { PORTS } from './ports';
import { runScript } from './runScript';

function findAdb(): string {
  const { ANDROID_HOME } = process.env;
  const sdkPaths = ANDROID_HOME ? [path.join(ANDROID_HOME, 'platform-tools/adb')] : [];
  const adbPath = findExecutable([...sdkPaths, 'adb']);
  if (!adbPath) {
    throw new Error('adb was not found: install the Android SDK and set ANDROID_HOME to it.');
  }
  return adbPath;
}

async function listDeviceSerials(adbPath: string): Promise<string[]> {
  const output = await runCommand(adbPath, ['devices']);
  return output.match(/^\S+(?=\s+device\r?$)/gm) ?? [];
}

runScript(async () => {
  const adbPath = findAdb();
  const serials = await listDeviceSerials(adbPath);
  if (serials.length === 0) {
    throw new Error(
      'adb lists no device: start an emulator, or connect a phone with USB debugging.',
    );
  }
  // The debug app addresses these servers on its own loopback interface.
  for (const serial of serials) {
    for (const port of [PORTS.api, PORTS.metro, PORTS.camera]) {
      await runCommand(adbPath, ['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
    }
  }
  const args = ['run-android', '--no-packager', ...process.argv.slice(2)];
  process.exitCode = spawnSync('react-native', args, { stdio: 'inherit' }).status ?? 1;
});
