import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toFailure } from '../../api/failure.ts';
import { FAILURE_LOOKS } from '../../constants/icons.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';
import { ScrollBody } from './Page.tsx';
import { Spinner } from './Spinner.tsx';

/** Fills a page whose content has not come: a spinner, or the failure with Retry. */
export function Pending({
  error,
  offlineText,
  onRetry,
}: {
  error: Error | null;
  /** Replaces the usual advice on having no connection. */
  offlineText?: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const kind = error && toFailure(error).kind;
  useAnnouncement(kind && t(`failure.${kind}.title`));

  if (!kind) {
    return (
      <View style={styles.centre}>
        <Spinner size="large" />
      </View>
    );
  }
  return (
    <ScrollBody>
      <EmptyState
        picture={FAILURE_LOOKS[kind].picture}
        title={t(`failure.${kind}.title`)}
        text={kind === 'offline' && offlineText ? offlineText : t(`failure.${kind}.body`)}
      >
        <Button label={t('common.retry')} icon="refresh-cw" onPress={onRetry} />
      </EmptyState>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } });
