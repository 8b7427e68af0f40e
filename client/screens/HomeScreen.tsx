import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, TextInput } from 'react-native';
import { Notice } from '../components/base/Notice.tsx';
import { Page, ScrollBody } from '../components/base/Page.tsx';
import { DifferencesOffer } from '../components/guide/DifferencesOffer.tsx';
import { CameraHero } from '../components/home/CameraHero.tsx';
import { DescribeBox } from '../components/home/DescribeBox.tsx';
import { HomeHeader } from '../components/home/HomeHeader.tsx';
import { HomeTiles } from '../components/home/HomeTiles.tsx';
import { RecentAnswers } from '../components/home/RecentAnswers.tsx';
import { useIsOnline } from '../hooks/useIsOnline.ts';
import type { ScreenProps } from '../navigation/routes.ts';

/** A covered screen is detached, and its field cannot take focus until it is back. */
const REATTACH_MS = 300;

export function HomeScreen({ navigation, route }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const scroller = useRef<ScrollView>(null);
  const input = useRef<TextInput>(null);

  const startDescribing = route.params?.startDescribing;
  useEffect(() => {
    if (!startDescribing) return;
    const timer = setTimeout(() => {
      input.current?.focus();
      navigation.setParams({ startDescribing: false });
    }, REATTACH_MS);
    return () => clearTimeout(timer);
  }, [startDescribing, navigation]);

  return (
    <Page>
      <HomeHeader />
      <ScrollBody ref={scroller}>
        {!isOnline && (
          <Notice hue="info" picture="cloud-offline-outline" text={t('home.offline')} />
        )}
        <DifferencesOffer />
        <CameraHero onPress={() => navigation.navigate('Capture')} />
        <DescribeBox scroller={scroller} input={input} />
        <HomeTiles />
        <RecentAnswers />
      </ScrollBody>
    </Page>
  );
}
