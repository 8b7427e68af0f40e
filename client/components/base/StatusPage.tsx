import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Look } from '../../constants/icons.ts';
import { GUTTER, type Hue } from '../../constants/theme.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { useScreenRoom } from '../../hooks/useScreenRoom.ts';
import { useTheme } from '../../hooks/useTheme.ts';
import { FittedText } from './FittedText.tsx';
import { IconButton } from './IconButton.tsx';
import { Picture } from './Icons.tsx';
import { Page, ScrollBody } from './Page.tsx';
import { Text } from './Text.tsx';

const HALO_SIZE = 140;
const SMALL_HALO_SIZE = 72;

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
  const isTall = useScreenRoom() === 'tall';
  useAnnouncement(title);

  return (
    <Page>
      <ScrollBody>
        {onBack && (
          <View style={styles.back}>
            <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
          </View>
        )}
        <View style={[styles.message, isTall && styles.indented]}>
          <View style={[styles.emblem, isTall && styles.apart]}>{emblem}</View>
          <FittedText
            role="heading"
            variant={isTall ? 'headline' : 'title'}
            inset={64}
            style={styles.centred}
          >
            {title}
          </FittedText>
          <Text colour="inkSoft" style={styles.centred}>
            {text}
          </Text>
        </View>
        <View style={[styles.actions, isTall && styles.indented]}>{children}</View>
      </ScrollBody>
    </Page>
  );
}

type HaloProps = { hue: Hue; size?: number; children: ReactNode };

export function Halo({ hue, size = HALO_SIZE, children }: HaloProps): ReactNode {
  const backgroundColor = useTheme().colours[`${hue}Wash`];
  return (
    <View style={[styles.halo, { width: size, height: size, backgroundColor }]}>{children}</View>
  );
}

export function Emblem({ picture, hue }: Look): ReactNode {
  const size = useScreenRoom() === 'tall' ? HALO_SIZE : SMALL_HALO_SIZE;
  return (
    <Halo hue={hue} size={size}>
      <Picture name={picture} size={Math.round(size * 0.45)} colour={hue} />
    </Halo>
  );
}

const styles = StyleSheet.create({
  back: { position: 'absolute', top: 12, left: GUTTER, zIndex: 1 },
  message: { flexGrow: 1, justifyContent: 'center', gap: 12 },
  indented: { paddingHorizontal: 12 },
  emblem: { alignItems: 'center' },
  apart: { marginTop: 24, marginBottom: 12 },
  centred: { textAlign: 'center' },
  actions: { gap: 12 },
  halo: {
    borderRadius: HALO_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
