import type { ReactNode } from 'react';
import { AnswerDetails } from '../components/answer/AnswerDetails.tsx';
import { Header } from '../components/base/Header.tsx';
import { Page, ScrollBody } from '../components/base/Page.tsx';
import { FindDropOffButton } from '../components/map/FindDropOffButton.tsx';
import type { ScreenProps } from '../navigation/routes.ts';

export function ItemScreen({ route }: ScreenProps<'Item'>): ReactNode {
  const { answer } = route.params;
  return (
    <Page>
      <Header title={answer.itemName} />
      <ScrollBody>
        <AnswerDetails answer={answer} />
        <FindDropOffButton answer={answer} />
      </ScrollBody>
    </Page>
  );
}
