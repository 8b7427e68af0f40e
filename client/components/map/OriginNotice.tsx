import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceProvider.tsx';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import type { DropOffSearch } from '../../hooks/useDropOffSearch.ts';
import { Notice } from '../base/Notice.tsx';

/** Says why the user's position is not used, or that the region's rules do not reach this far. */
export function OriginNotice({ search: { origin, region } }: { search: DropOffSearch }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const problem = origin.problem && t(`region.problem.${origin.problem}`);
  useAnnouncement(problem);

  if (problem) {
    const openSettings = { label: t('capture.openSettings'), onPress: links.openSystemSettings };
    return (
      <Notice
        hue="caution"
        picture="navigate-outline"
        text={problem}
        action={origin.problem === 'denied' ? openSettings : undefined}
      />
    );
  }

  if (!origin.isFarFromRegion) return null;
  return (
    <Notice
      hue="caution"
      picture="compass-outline"
      text={t('map.farAway')}
      action={{ label: t('map.showRegion', { region: region.name }), onPress: origin.moveToRegion }}
    />
  );
}
