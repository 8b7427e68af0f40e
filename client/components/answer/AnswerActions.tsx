import { toShareText } from '@binocle/common';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET } from '../../constants/theme.ts';
import { useDevice } from '../../device/DeviceProvider.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import type { Scan } from '../../storage/scanTable.ts';
import { Button } from '../base/Button.tsx';
import { ErrorNotice } from '../base/Notice.tsx';

export function AnswerActions({ scan }: { scan: Scan }): ReactNode {
  const { t } = useTranslation();
  const { share } = useDevice();
  const navigation = useAppNavigation();
  const sharing = useMutation({ mutationFn: () => share(toShareText(scan.answer)) });

  return (
    <>
      {sharing.isError && <ErrorNotice text={t('answer.shareFailed')} />}
      <View style={styles.pair}>
        <Button
          variant="second"
          icon="share"
          label={t('answer.share')}
          onPress={sharing.mutate}
          style={styles.half}
        />
        <Button
          variant="second"
          icon="flag"
          label={t('answer.incorrect')}
          onPress={() => navigation.navigate('Feedback', { scan })}
          style={styles.half}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  half: { flexGrow: 1, minWidth: '45%', minHeight: MIN_TARGET, paddingHorizontal: 8 },
});
