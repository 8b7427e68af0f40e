import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Failure } from '../../api/failure.ts';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { describeOnHome, openOverHome } from '../../navigation/routes.ts';
import type { Question } from '../../services/historyService.ts';
import { explainSetback, type WayOn } from '../../utils/explainSetback.ts';
import { Button, type ButtonProps } from '../base/Button.tsx';
import { Emblem, StatusPage } from '../base/StatusPage.tsx';
import { Text } from '../base/Text.tsx';

type Props = { question: Question; setback: Failure | 'no_item'; onRetry: () => void };

/** Why there is no answer, and what to do about it. */
export function Setback({ question, setback, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { words, look, waysOn } = explainSetback(setback, question.type);

  const describe = (): void => describeOnHome(navigation);
  const photograph = (): void => openOverHome(navigation, 'Capture');
  const keptText = question.type === 'text' && setback !== 'no_item' ? question.text : '';
  const lookUp = (): void => openOverHome(navigation, 'Bins', { query: keptText });
  const buttons: Record<WayOn, ButtonProps> = {
    retry: { icon: 'refresh-cw', label: t('common.retry'), onPress: onRetry },
    describe: { icon: 'edit-3', label: t('common.describeInstead'), onPress: describe },
    reword: { icon: 'edit-3', label: t('identifying.editDescription'), onPress: describe },
    retake: { icon: 'camera', label: t('common.retakePhoto'), onPress: navigation.goBack },
    photograph: { icon: 'camera', label: t('common.takePhoto'), onPress: photograph },
  };

  return (
    <StatusPage
      emblem={<Emblem {...look} />}
      title={t(`${words}.title`)}
      text={t(`${words}.body`)}
      onBack={navigation.goBack}
    >
      {keptText !== '' && (
        <Text variant="note" colour="inkSoft" style={styles.centred}>
          {t('identifying.draftKept')}
        </Text>
      )}
      {waysOn.map((way, index) => (
        <Button key={way} variant={index === 0 ? 'main' : 'second'} {...buttons[way]} />
      ))}
      <Button variant="quiet" icon="book-open" label={t('guide.lookUp')} onPress={lookUp} />
    </StatusPage>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
