import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal as NativeModal, ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { Button } from './Button.tsx';
import { Text } from './Text.tsx';

type Props = {
  /** The strings that hold its title, body and confirming word. */
  question: 'history.clear' | 'feedback.discard' | 'settings.resetId' | 'settings.deleteAll';
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
};

/** Asks before a step that cannot be undone. */
export function ConfirmDialog({ question, onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function confirm(): void {
    onClose();
    onConfirm();
  }

  // Unlike Paper's portal, a native modal keeps Android's screen reader off the page behind it.
  return (
    <NativeModal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.back')}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
          <Text role="heading" variant="section">
            {t(`${question}.title`)}
          </Text>
          <Text colour="inkSoft" style={styles.body}>
            {t(`${question}.body`)}
          </Text>
          <Button variant="danger" label={t(`${question}.confirm`)} onPress={confirm} />
          <Button variant="second" label={t('common.cancel')} onPress={onClose} />
        </ScrollView>
      </Modal>
    </NativeModal>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  scroller: { flexGrow: 0 },
  content: { gap: 12, padding: 24 },
  body: { marginBottom: 8 },
}));
