// Generates the native projects in a temporary directory and checks their privacy settings.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { runExpo } from './run-expo.mjs';

const require = createRequire(import.meta.url);
const { XML } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'race-taper-native-'));
const resolvePath = (...segments) => path.join(projectDirectory, ...segments);
const readXml = (filePath) => XML.readXMLAsync({ path: filePath });
const readAppXml = (relativePath) => readXml(resolvePath('android/app/src', relativePath));
const readPlist = (name) =>
  plist.parse(fs.readFileSync(resolvePath('ios/RaceTaper', name), 'utf8'));

function runAutolinking(command, platform) {
  const cliPath = path.join(path.dirname(require.resolve('expo/package.json')), 'bin/autolinking');
  return JSON.parse(
    execFileSync(process.execPath, [cliPath, command, '--platform', platform, '--json'], {
      encoding: 'utf8',
    }),
  );
}

/** Lists the manifests that Gradle merges into the release variant, from the app and its libraries. */
function listReleaseManifestPaths() {
  const sourceDirectories = [
    resolvePath('android/app'),
    ...runAutolinking('resolve', 'android').modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
    ...Object.values(runAutolinking('react-native-config', 'android').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  return sourceDirectories
    .flatMap((directory) =>
      ['main', 'release'].map((variant) =>
        path.join(directory, 'src', variant, 'AndroidManifest.xml'),
      ),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

before(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins', 'modules'])
    fs.cpSync(name, resolvePath(name), { recursive: true });
  fs.symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'));
  const templatePath = path.resolve('node_modules/expo/template.tgz');
  assert.equal(
    await runExpo(['prebuild', '--no-install', '--template', templatePath], {
      cwd: projectDirectory,
    }),
    0,
  );
});

after(() => fs.rmSync(projectDirectory, { recursive: true }));

test('the Android release removes every permission that it or a library requests', async () => {
  const manifests = await Promise.all(listReleaseManifestPaths().map(readXml));
  const permissions = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((entry) => entry.$);
  const removedNames = permissions
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);

  assert.ok(removedNames.includes('android.permission.INTERNET'));
  assert.deepEqual(
    permissions.filter((entry) => !removedNames.includes(entry['android:name'])),
    [],
  );
});

test('Android backup is off', async () => {
  const { manifest } = await readAppXml('main/AndroidManifest.xml');

  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('Android excludes the app’s files from cloud backup and device transfer', async () => {
  const { manifest } = await readAppXml('main/AndroidManifest.xml');
  const rulesName = manifest.application[0].$['android:dataExtractionRules'].replace('@', '');
  const rules = (await readAppXml(`main/res/${rulesName}.xml`))['data-extraction-rules'];

  for (const section of ['cloud-backup', 'device-transfer']) {
    const domains = rules[section][0].exclude.map((entry) => entry.$.domain);
    assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
  }
});

test('iOS links the module that excludes the database from iCloud backups', () => {
  const { modules } = runAutolinking('resolve', 'apple');

  assert.ok(modules.some(({ pods }) => pods.some(({ podName }) => podName === 'BackupExclusion')));
});

test('the iOS privacy manifest declares no collection and no tracking', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');

  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  assert.equal(manifest.NSPrivacyTracking, false);
});

test('iOS asks for no permission, apart from the development client’s local network', () => {
  const usageKeys = Object.keys(readPlist('Info.plist')).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  assert.deepEqual(
    usageKeys.filter((key) => key !== 'NSLocalNetworkUsageDescription'),
    [],
  );
});
