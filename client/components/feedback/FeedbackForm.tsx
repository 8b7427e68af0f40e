import { NOTE_MAX_LENGTH, type Bin } from '@binocle/common';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useDevice } from '../../device/DeviceProvider.tsx';
import { useAppNavigation } from '../../hooks/useAppNavigation.ts';
import { useRiseWhileTyping } from '../../hooks/useRiseWhileTyping.ts';
import { useRuleSet } from '../../hooks/useRuleSet.ts';
import { useScreenRoom } from '../../hooks/useScreenRoom.ts';
import type { Objection } from '../../services/feedbackService.ts';
import { Button } from '../base/Button.tsx';
import { ConfirmDialog } from '../base/ConfirmDialog.tsx';
import { Field } from '../base/Field.tsx';
import { ErrorNotice, Notice } from '../base/Notice.tsx';
import { Footer, ScrollBody } from '../base/Page.tsx';
import { Section } from '../base/Section.tsx';
import { Spinner } from '../base/Spinner.tsx';
import { Text } from '../base/Text.tsx';
import { BinGrid } from '../bins/BinGrid.tsx';

type Props = {
  ruleSetId: string;
  isSending: boolean;
  hasFailed: boolean;
  onSend: (objection: Objection) => void;
};

export function FeedbackForm({ ruleSetId, isSending, hasFailed, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const { haptic } = useDevice();
  const navigation = useAppNavigation();
  const { ruleSet, error } = useRuleSet(ruleSetId);
  const scroller = useRef<ScrollView>(null);
  const onNoteLayout = useRiseWhileTyping(scroller);
  const isCramped = useScreenRoom() === 'cramped';

  const [suggestedBin, setSuggestedBin] = useState<Bin | null>(null);
  const [note, setNote] = useState('');
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(note.trim() !== '' && !isSending, ({ data }) => setLeaving(data.action));

  function toggle(bin: Bin): void {
    haptic('choice');
    setSuggestedBin(bin.id === suggestedBin?.id ? null : bin);
  }

  const send = (
    <Section>
      {hasFailed && <ErrorNotice text={t('common.saveFailed')} />}
      <Button
        icon="send"
        label={t('feedback.send')}
        isBusy={isSending}
        onPress={() => onSend({ suggestedBin, note })}
      />
    </Section>
  );

  return (
    <>
      <ScrollBody ref={scroller}>
        <Section title={t('feedback.binQuestion')} caption={t('feedback.binHint')}>
          {ruleSet && <BinGrid bins={ruleSet.bins} chosenId={suggestedBin?.id} onPress={toggle} />}
          {error && (
            <Notice
              hue="info"
              picture="cloud-offline-outline"
              text={t('feedback.binsUnavailable')}
            />
          )}
          {!ruleSet && !error && <Spinner size="large" />}
        </Section>

        <View onLayout={onNoteLayout} style={styles.note}>
          <Field
            multiline
            label={t('feedback.note')}
            placeholder={t('feedback.notePlaceholder')}
            maxLength={NOTE_MAX_LENGTH}
            value={note}
            onChangeText={setNote}
          />
          <View style={isCramped ? styles.stacked : styles.sideBySide}>
            <Text variant="caption" colour="inkSoft" style={styles.privacy}>
              {t('feedback.privacy')}
            </Text>
            <Text variant="caption" colour="inkSoft" style={styles.count}>
              {t('feedback.noteCount', { length: note.length, max: NOTE_MAX_LENGTH })}
            </Text>
          </View>
        </View>
        {isCramped && send}
      </ScrollBody>

      {!isCramped && <Footer>{send}</Footer>}

      {leaving && (
        <ConfirmDialog
          question="feedback.discard"
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: 8 },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-between', gap: 16 },
  stacked: { flexDirection: 'column-reverse', gap: 8 },
  privacy: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
