import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';

const readIosFile = (path: string) => readFileSync(`ios/${path}`, 'utf8');
const infoPlist = readIosFile('Pozornik/Info.plist');
const appDelegate = readIosFile('Pozornik/AppDelegate.swift');
const project = readIosFile('Pozornik.xcodeproj/project.pbxproj');

const findUsageKeys = (text: string) => text.match(/NS\w+UsageDescription/g)?.sort();

it('compiles in only the when-in-use location permission', () => {
  expect(readIosFile('Podfile')).toContain("setup_permissions(['LocationWhenInUse'])");
});

it.each(['en', 'sr', 'sr-Latn'])('translates every usage description to %s', language => {
  const strings = readIosFile(`Pozornik/${language}.lproj/InfoPlist.strings`);

  expect(findUsageKeys(strings)).toEqual(findUsageKeys(infoPlist));
});

it('refuses clear-text traffic to remote hosts', () => {
  expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

it('registers the icon font', () => {
  expect(infoPlist).toMatch(/UIAppFonts<\/key>\s*<array>\s*<string>Ionicons\.ttf/);
});

it('starts the component that the entry registers', () => {
  expect(appDelegate).toContain(`withModuleName: "${appName}"`);
});

it('loads the dev entry in debug builds', () => {
  expect(appDelegate).toMatch(/#if DEBUG\s+.*forBundleRoot: "dev\/index"/);
});

it('overrides the bundled entry in the Debug configuration only', () => {
  const overrides = [...project.matchAll(/ENTRY_FILE = (\S+);[^}]+\};\s+name = (\w+)/g)];

  expect(overrides.map(match => match.slice(1))).toEqual([['dev/index.js', 'Debug']]);
});

it('has the version of package.json', () => {
  expect(project.match(/(?<=MARKETING_VERSION = )[\d.]+/g)).toEqual([version, version]);
});

it('has an app icon of 1024 px without an alpha channel', async () => {
  const icon = sharp('ios/Pozornik/Images.xcassets/AppIcon.appiconset/AppIcon.png');

  expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
