import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColourName } from '../../constants/theme.ts';
import { useTheme } from '../../hooks/useTheme.ts';

type Props = { size?: 'small' | 'large'; colour?: ColourName };

export function Spinner({ size = 'small', colour = 'action' }: Props): ReactNode {
  const { t } = useTranslation();
  const color = useTheme().colours[colour];
  // Unlike a View, the native spinner ignores aria-label.
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      size={size}
      color={color}
    />
  );
}
