import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Look } from '../../constants/icons.ts';
import { GUTTER, MIN_TARGET, RADIUS } from '../../constants/theme.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { useIsLargeText } from '../../hooks/useIsLargeText.ts';
import { useTheme } from '../../hooks/useTheme.ts';
import { FittedText } from './FittedText.tsx';
import { ControlIcon, Picture } from './Icons.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

const PADDING = 16;

type Words = { title?: string; text: string };
type Props = Words & Look & { action?: { label: string; onPress: () => void } };

export function Notice({ hue, picture, title, text, action }: Props): ReactNode {
  const backgroundColor = useTheme().colours[`${hue}Wash`];
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.notice, action && styles.withAction, { backgroundColor }]}>
      {!isLargeText && <Picture name={picture} size={20} colour={hue} />}
      <View style={styles.column}>
        <View accessible style={styles.words}>
          {title ? (
            <FittedText variant="label" colour={hue} growsFully inset={2 * (GUTTER + PADDING)}>
              {title}
            </FittedText>
          ) : null}
          <Text variant="note">{text}</Text>
        </View>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="label" colour={hue} style={styles.actionLabel}>
              {action.label}
            </Text>
            <ControlIcon name="arrow-right" size={16} colour={hue} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Says that what the user just did has failed. */
export function ErrorNotice(words: Words): ReactNode {
  useAnnouncement(words.text);
  return <Notice hue="danger" picture="alert-circle-outline" {...words} />;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: PADDING, borderRadius: RADIUS.field },
  withAction: { paddingBottom: 0 },
  column: { flex: 1 },
  words: { gap: 2 },
  action: { minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', gap: 4 },
  actionLabel: { flexShrink: 1 },
});
