import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DropOffSearch } from '../../hooks/useDropOffSearch.ts';
import { themedStyles } from '../../hooks/useTheme.ts';
import { Header } from '../base/Header.tsx';
import { IconButton } from '../base/IconButton.tsx';
import { Page } from '../base/Page.tsx';
import { Touchable } from '../base/Touchable.tsx';
import { PlaceSheet } from './PlaceSheet.tsx';
import { Results } from './Results.tsx';
import { sheetSurface } from './Sheet.tsx';

type Props = {
  search: DropOffSearch;
  chips: ReactNode;
  /** Set when there is a map, but it did not load. */
  onRetryMap?: () => void;
};

/** The Map screen without a map. */
export function ListPage({ search, chips, onRetryMap }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <View aria-hidden={search.chosen !== null} style={styles.fill}>
        <Page>
          <Header
            title={t('map.listTitle')}
            caption={onRetryMap && t('map.mapFailed')}
            trailing={
              onRetryMap && (
                <IconButton icon="refresh-cw" label={t('map.retryMap')} onPress={onRetryMap} />
              )
            }
          />
          {chips}
          <View style={styles.results}>
            <Results search={search} hasMap={false} />
          </View>
        </Page>
      </View>
      {search.chosen && (
        <View style={styles.scrim}>
          <Touchable aria-hidden onPress={search.closePlace} style={styles.fill} />
          <PlaceSheet search={search} heightShare={0.85} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  fill: { flex: 1 },
  results: { ...sheetSurface(theme), flex: 1, marginTop: 8, paddingTop: 16 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: theme.colours.scrim },
}));
