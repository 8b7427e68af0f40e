import { LANGUAGES } from '@binocle/common';
import { beforeAll, describe, expect, test } from 'vitest';
import { prebuildCopy, readDependencyPrivacyManifests } from './support/prebuild.ts';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const XCODE_PROJECT = 'ios/Binocle.xcodeproj/project.pbxproj';
const INFO = 'ios/Binocle/Info.plist';
const PRIVACY = 'ios/Binocle/PrivacyInfo.xcprivacy';
const PERMISSION_TEXTS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let project;

beforeAll(async () => {
  project = await prebuildCopy();
  return project.remove;
});

describe('the Android project', () => {
  const readApplication = async () => (await project.readXml(MANIFEST)).application[0].$;

  test("has Binocle's identifier", () => {
    expect(project.readText('android/app/build.gradle')).toContain("applicationId 'app.binocle'");
  });

  test('asks only for the camera, foreground location, the internet and vibration', async () => {
    const manifest = await project.readXml(MANIFEST);

    const asked = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(asked.toSorted()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('allows no cleartext traffic', async () => {
    expect(await readApplication()).not.toHaveProperty('android:usesCleartextTraffic');
  });

  test('turns backups off', async () => {
    expect(await readApplication()).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    "keeps the app's files out of a %s",
    async (way) => {
      const rules = await project.readXml('android/app/src/main/res/xml/data_extraction_rules.xml');

      expect(rules[way][0].exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
    },
  );
});

describe('the iOS project', () => {
  const readStrings = (language) =>
    project.readText(`ios/Binocle/Supporting/${language}.lproj/InfoPlist.strings`).split('\n');

  const listReasons = (manifest) =>
    manifest.NSPrivacyAccessedAPITypes.flatMap((api) =>
      api.NSPrivacyAccessedAPITypeReasons.map((code) => `${api.NSPrivacyAccessedAPIType} ${code}`),
    );

  test("has Binocle's identifier", () => {
    expect(project.readText(XCODE_PROJECT)).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.binocle"?;/,
    );
  });

  test('has no permission text for the microphone or for background location', () => {
    const keys = Object.keys(project.readPlist(INFO));

    expect(new Set(keys.filter((key) => key.endsWith('UsageDescription')))).toEqual(
      new Set([...PERMISSION_TEXTS, 'NSLocalNetworkUsageDescription']),
    );
  });

  test('drops from a release the local network text, which a debug build needs for Metro', () => {
    expect(project.readText(XCODE_PROJECT)).toContain('Delete :NSLocalNetworkUsageDescription');
  });

  test.each(LANGUAGES)('has every permission text, well formed, in %s', (language) => {
    const keys = readStrings(language).map((line) => /^"?(\w+)"? = "[^"]+";$/.exec(line)?.[1]);

    expect(keys.toSorted()).toEqual(PERMISSION_TEXTS);
  });

  test('repeats no permission text in another language', () => {
    const lines = LANGUAGES.flatMap(readStrings);

    expect(new Set(lines).size).toBe(lines.length);
  });

  test('allows no arbitrary loads', () => {
    expect(project.readPlist(INFO).NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('keeps Documents out of backups from launch', () => {
    expect(project.readText('ios/Binocle/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*didFinishLaunchingWithOptions/s,
    );
  });

  test('declares no tracking', () => {
    expect(project.readPlist(PRIVACY)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test("declares the reasons in its dependencies' privacy manifests", () => {
    const needed = readDependencyPrivacyManifests().flatMap(listReasons);

    expect(new Set(listReasons(project.readPlist(PRIVACY)))).toEqual(new Set(needed));
  });
});
