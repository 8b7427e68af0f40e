import type { ExpoConfig } from 'expo/config';
import { withAppDelegate } from 'expo/config-plugins';

const END_OF_LAUNCH = 'return super.application(application, didFinishLaunchingWithOptions:';

const EXCLUDE_DOCUMENTS = `// History, settings and thumbnails stay out of backups.
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var exclusion = URLResourceValues()
    exclusion.isExcludedFromBackup = true
    try? documents.setResourceValues(exclusion)

    `;

/** iOS backs up Documents, and neither expo-sqlite nor expo-file-system can tell it not to. */
export default function withoutIosBackups(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (mod) => {
    const source = mod.modResults.contents;
    if (source.includes(EXCLUDE_DOCUMENTS)) return mod;
    if (!source.includes(END_OF_LAUNCH)) {
      throw new Error("Expo's AppDelegate has changed. Update plugins/withoutIosBackups.ts.");
    }
    mod.modResults.contents = source.replace(END_OF_LAUNCH, EXCLUDE_DOCUMENTS + END_OF_LAUNCH);
    return mod;
  });
}
