import type { Answer } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { Button } from '../base/Button.tsx';

export function FindDropOffButton({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Button
      icon="map-pin"
      label={t('map.find')}
      onPress={() => navigation.navigate('Map', { answer })}
    />
  );
}
