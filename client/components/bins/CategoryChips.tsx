import type { CategoryId } from '@binocle/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GUTTER, MIN_TARGET, RADIUS } from '../../constants/theme.ts';
import { useDevice } from '../../device/DeviceProvider.tsx';
import { themedStyles } from '../../hooks/useTheme.ts';
import { ControlIcon } from '../base/Icons.tsx';
import { Text } from '../base/Text.tsx';
import { Touchable } from '../base/Touchable.tsx';

type Props = {
  categoryIds: readonly CategoryId[];
  /** Null is the chip "All". */
  chosenId: CategoryId | null;
  onChoose: (categoryId: CategoryId | null) => void;
};

/** A filter that scrolls from one edge of the screen to the other. */
export function CategoryChips({ categoryIds, chosenId, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const { haptic } = useDevice();
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {[null, ...categoryIds].map((id) => (
        <Chip
          key={id ?? 'all'}
          label={id ? t(`category.${id}`) : t('common.allCategories')}
          isChosen={id === chosenId}
          onPress={() => {
            haptic('choice');
            onChoose(id);
          }}
        />
      ))}
    </ScrollView>
  );
}

function Chip({
  label,
  isChosen,
  onPress,
}: {
  label: string;
  isChosen: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isChosen && styles.chosen]}>
        {isChosen && <ControlIcon name="check" size={16} colour="onAction" />}
        <Text variant="label" colour={isChosen ? 'onAction' : 'ink'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: GUTTER },
  target: { minHeight: MIN_TARGET, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.action, backgroundColor: colours.action },
}));
