import { readFileSync } from 'node:fs';
import { name as appName } from '../../app.json';

const readMainFile = (path: string) => readFileSync(`android/app/src/main/${path}`, 'utf8');
const manifest = readMainFile('AndroidManifest.xml');

function findValues(pattern: RegExp) {
  return [...manifest.matchAll(pattern)].map(match => match[1]);
}

it('asks only for network, location and notification permissions', () => {
  expect(findValues(/android\.permission\.(\w+)" \/>/g)).toEqual([
    'INTERNET',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'POST_NOTIFICATIONS',
  ]);
});

it('removes the storage and exact-alarm permissions that libraries merge in', () => {
  expect(findValues(/android\.permission\.(\w+)" tools:node="remove"/g)).toEqual(
    expect.arrayContaining([
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
    ]),
  );
});

it('turns backup off', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

it.each(['file', 'database'])('excludes the %s domain from device transfer', domain => {
  const [, deviceTransferRules] = readMainFile('res/xml/data_extraction_rules.xml').split(
    '<device-transfer>',
  );

  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  expect(deviceTransferRules).toContain(`<exclude domain="${domain}"`);
});

it('installs on a device without telephony', () => {
  expect(manifest).toContain('"android.hardware.telephony" android:required="false"');
});

it('starts the component that the entry registers', () => {
  expect(readMainFile('java/ba/pozornik/app/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

it('loads the dev entry in debug builds', () => {
  expect(readMainFile('java/ba/pozornik/app/MainApplication.kt')).toContain(
    'jsMainModulePath = "dev/index"',
  );
});

it('uses the debug key for one build type only', () => {
  const buildScript = readFileSync('android/app/build.gradle', 'utf8');

  expect(buildScript.match(/\w+(?= \{\s+signingConfig[ =]+signingConfigs\.debug)/g)).toEqual([
    'debug',
  ]);
});
