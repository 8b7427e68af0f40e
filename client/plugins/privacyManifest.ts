import type { ExpoConfig } from 'expo/config';

/** Apple's codes for every reason that a dependency gives in its own PrivacyInfo.xcprivacy. */
const API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** What leaves the phone. Only a report is stored with the device ID, which Apple calls linked. */
const SENT_DATA = [
  { type: 'PhotosorVideos', linked: false },
  { type: 'SearchHistory', linked: false },
  { type: 'PreciseLocation', linked: false },
  { type: 'CoarseLocation', linked: true },
  { type: 'DeviceID', linked: true },
  { type: 'OtherUserContent', linked: true },
];

export const privacyManifest: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([api, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: SENT_DATA.map(({ type, linked }) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: linked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
