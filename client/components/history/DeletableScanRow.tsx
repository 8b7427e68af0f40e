import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS } from '../../constants/theme.ts';
import { useDates } from '../../hooks/useDates.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import type { ScanSummary } from '../../storage/scanTable.ts';
import { ControlIcon } from '../base/Icons.tsx';
import { Text } from '../base/Text.tsx';
import { Touchable } from '../base/Touchable.tsx';
import { ScanRow } from './ScanRow.tsx';

export function DeletableScanRow({
  scan,
  onDelete,
}: {
  scan: ScanSummary;
  onDelete: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const styles = useStyles();

  // A screen reader cannot swipe, so it gets the row's action and not this button.
  const renderDelete = (): ReactNode => (
    <Touchable aria-hidden onPress={onDelete} style={styles.delete}>
      <ControlIcon name="trash-2" colour="danger" />
      <Text variant="badge" colour="danger">
        {t('history.delete')}
      </Text>
    </Touchable>
  );

  return (
    // The list recycles rows: without the key, another scan would inherit an open swipe.
    <Swipeable
      key={scan.id}
      renderRightActions={renderDelete}
      overshootRight={false}
      containerStyle={styles.frame}
    >
      <ScanRow
        scan={scan}
        when={dates.time(scan.createdAt)}
        accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
      />
    </Swipeable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  frame: { overflow: 'visible', marginBottom: 12 },
  delete: {
    minWidth: 84,
    marginLeft: 8,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.card,
    backgroundColor: colours.dangerWash,
  },
}));
