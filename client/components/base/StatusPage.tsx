import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Look } from '../../constants/icons.ts';
import { GUTTER, type Hue } from '../../constants/theme.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { useTheme } from '../../hooks/useTheme.ts';
import { FittedText } from './FittedText.tsx';
import { IconButton } from './IconButton.tsx';
import { Picture } from './Icons.tsx';
import { Page, ScrollBody } from './Page.tsx';
import { Text } from './Text.tsx';

const HALO_SIZE = 140;

type Props = {
  emblem: ReactNode;
  title: string;
  text: string;
  onBack?: () => void;
  /** The ways on, which stand within the thumb's reach. */
  children: ReactNode;
};

/** A whole screen that says one thing: working, failed or done. */
export function StatusPage({ emblem, title, text, onBack, children }: Props): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <Page>
      {onBack && (
        <View style={styles.back}>
          <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
        </View>
      )}
      <ScrollBody>
        <View style={styles.message}>
          <View style={styles.emblem}>{emblem}</View>
          <FittedText role="heading" variant="headline" inset={64} style={styles.centred}>
            {title}
          </FittedText>
          <Text colour="inkSoft" style={styles.centred}>
            {text}
          </Text>
        </View>
        <View style={styles.actions}>{children}</View>
      </ScrollBody>
    </Page>
  );
}

export function Halo({ hue, children }: { hue: Hue; children: ReactNode }): ReactNode {
  const backgroundColor = useTheme().colours[`${hue}Wash`];
  return <View style={[styles.halo, { backgroundColor }]}>{children}</View>;
}

export function Emblem({ picture, hue }: Look): ReactNode {
  return (
    <Halo hue={hue}>
      <Picture name={picture} size={60} colour={hue} />
    </Halo>
  );
}

const styles = StyleSheet.create({
  back: { position: 'absolute', top: 12, left: GUTTER, zIndex: 1 },
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingTop: 24,
  },
  emblem: { alignItems: 'center', marginBottom: 12 },
  centred: { textAlign: 'center' },
  actions: { gap: 12, paddingHorizontal: 12 },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
