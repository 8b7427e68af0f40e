import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { parseStringPromise } from 'xml2js';
import { dependencies } from '../../../client/package.json';
import { runExpo } from '../../support/expo.ts';
import { CACHE_DIR, CLIENT_DIR, ROOT_DIR } from '../../support/paths.ts';

const GENERATED = ['android', 'ios', 'dist', 'node_modules', '.expo'];

/** Runs `expo prebuild` on a copy of the app, kept inside the repository to find its packages. */
export async function prebuildCopy() {
  mkdirSync(CACHE_DIR, { recursive: true });
  const copyDir = mkdtempSync(path.join(CACHE_DIR, 'prebuild-'));
  cpSync(CLIENT_DIR, copyDir, {
    recursive: true,
    filter: (source) => !GENERATED.includes(path.relative(CLIENT_DIR, source)),
  });
  await runExpo(copyDir, ['prebuild', '--no-install'], {
    CI: '1',
    EXPO_PUBLIC_API_URL: 'https://binocle.example',
  });

  const readText = (file) => readFileSync(path.join(copyDir, file), 'utf8');
  return {
    readText,
    readPlist: (file) => plist.parse(readText(file)),
    readXml: (file) => parseStringPromise(readText(file), { explicitRoot: false }),
    remove: () => rmSync(copyDir, { recursive: true }),
  };
}

export function readDependencyPrivacyManifests() {
  return Object.keys(dependencies).flatMap((name) => {
    const packageDir = path.join(ROOT_DIR, 'node_modules', name);
    return readdirSync(packageDir, { recursive: true })
      .filter((file) => file.endsWith('PrivacyInfo.xcprivacy'))
      .map((file) => plist.parse(readFileSync(path.join(packageDir, file), 'utf8')));
  });
}
