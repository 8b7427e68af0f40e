import { TEXT_MAX_LENGTH, TEXT_MIN_LENGTH } from '@binocle/common';
import type { ReactNode, Ref, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView, type TextInput } from 'react-native';
import { useDescription } from '../../hooks/useDescription.ts';
import { useRiseWhileTyping } from '../../hooks/useRiseWhileTyping.ts';
import { RowGroup } from '../base/Card.tsx';
import { ClearButton, Field } from '../base/Field.tsx';
import { IconButton } from '../base/IconButton.tsx';
import { ControlIcon } from '../base/Icons.tsx';
import { Row } from '../base/Row.tsx';

type Props = { scroller: RefObject<ScrollView | null>; input?: Ref<TextInput> };

/** "Describe it", with suggestions from the cached rules. It must be a direct child of `scroller`. */
export function DescribeBox({ scroller, input }: Props): ReactNode {
  const { t } = useTranslation();
  const { text, fault, suggestions, change, submit } = useDescription();
  const onLayout = useRiseWhileTyping(scroller);

  return (
    <View onLayout={onLayout} style={styles.box}>
      <Field
        ref={input}
        label={t('describe.label')}
        placeholder={t('describe.placeholder')}
        icon="edit-3"
        value={text}
        error={
          fault && t(`describe.fault.${fault}`, { min: TEXT_MIN_LENGTH, max: TEXT_MAX_LENGTH })
        }
        onChangeText={change}
        onSubmitEditing={() => submit(text)}
        submitBehavior="submit"
        returnKeyType="search"
        trailing={
          <>
            {text !== '' && <ClearButton onPress={() => change('')} />}
            <IconButton
              variant="filled"
              icon="arrow-right"
              label={t('describe.submit')}
              onPress={() => submit(text)}
            />
          </>
        }
      />
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map(({ itemKey, name }) => (
            <Row
              key={itemKey}
              leading={<ControlIcon name="search" colour="inkSoft" />}
              title={name}
              onPress={() => submit(name)}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { gap: 8 } });
