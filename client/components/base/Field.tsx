import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { ControlIconName } from '../../constants/icons.ts';
import { RADIUS, TYPE } from '../../constants/theme.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { useIsLargeText } from '../../hooks/useIsLargeText.ts';
import { themedStyles, useTheme } from '../../hooks/useTheme.ts';
import { IconButton } from './IconButton.tsx';
import { ControlIcon } from './Icons.tsx';
import { Text } from './Text.tsx';

const MAX_SEARCH_LENGTH = 60;

type InputProps = TextInputProps & {
  label: string;
  icon?: ControlIconName;
  error?: string | null;
  /** Buttons at the field's end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

/** An input with its label above and its error below. */
export function Field(props: InputProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(props.error);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {props.label}
      </Text>
      <Input {...props} />
      {props.error ? (
        <Text role="alert" variant="label" colour="danger">
          {props.error}
        </Text>
      ) : null}
    </View>
  );
}

type SearchProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchProps): ReactNode {
  return (
    <Input
      {...props}
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_SEARCH_LENGTH}
      trailing={props.value !== '' && <ClearButton onPress={() => props.onChangeText('')} />}
    />
  );
}

export function ClearButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return <IconButton variant="bare" icon="x" label={t('common.clearText')} onPress={onPress} />;
}

function Input({ label, icon, error, trailing, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const { colours, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const shownIcon = useIsLargeText() ? undefined : icon;

  return (
    <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
      {shownIcon && <ControlIcon name={shownIcon} colour="inkSoft" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.inkSoft}
        cursorColor={colours.action}
        keyboardAppearance={dark ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, shownIcon && styles.afterIcon, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  field: { gap: 8 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.action, boxShadow: `0 0 0 1px ${colours.action}` },
  invalid: { borderColor: colours.danger, boxShadow: `0 0 0 1px ${colours.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    padding: 0,
    color: colours.ink,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterIcon: { paddingLeft: 12 },
  multiline: { minHeight: 104, paddingVertical: 16, paddingRight: 12, textAlignVertical: 'top' },
}));
