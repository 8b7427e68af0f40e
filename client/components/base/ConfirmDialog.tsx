import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.ts';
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

  function confirm(): void {
    onClose();
    onConfirm();
  }

  // Unlike Paper's portal, a native modal keeps Android's screen reader off the page behind it.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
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
      </Dialog>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: RADIUS.hero,
  },
  scroller: { flexGrow: 0, marginTop: 0 },
  content: { gap: 12, padding: 24 },
  body: { marginBottom: 8 },
});
