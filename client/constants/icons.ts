import type { CategoryId } from '@binocle/common';
import type Feather from '@expo/vector-icons/Feather';
import type Ionicons from '@expo/vector-icons/Ionicons';
import type { FailureKind } from '../api/failure.ts';
import type { Hue } from './theme.ts';

/** Feather draws controls. */
export type ControlIconName = keyof typeof Feather.glyphMap;
/** Ionicons draws pictures. */
export type PictureName = keyof typeof Ionicons.glyphMap;

export const CATEGORY_PICTURES: Record<CategoryId, PictureName> = {
  recycling: 'sync-outline',
  food: 'nutrition-outline',
  glass: 'wine-outline',
  general: 'trash-outline',
  paper: 'newspaper-outline',
  hazardous: 'warning-outline',
  textiles: 'shirt-outline',
  electrical: 'flash-outline',
  garden: 'leaf-outline',
  deposit: 'cash-outline',
  dropoff_other: 'location-outline',
};

export type Look = { picture: PictureName; hue: Hue };

export const FAILURE_LOOKS: Record<FailureKind, Look> = {
  offline: { picture: 'cloud-offline-outline', hue: 'info' },
  timeout: { picture: 'time-outline', hue: 'caution' },
  rate_limited: { picture: 'hourglass-outline', hue: 'caution' },
  rejected: { picture: 'alert-circle-outline', hue: 'danger' },
  server: { picture: 'construct-outline', hue: 'danger' },
  bad_data: { picture: 'alert-circle-outline', hue: 'danger' },
};
