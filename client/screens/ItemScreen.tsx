import type { ReactNode } from 'react';
import { AnswerBody } from '../components/answer/AnswerBody.tsx';
import { AnswerDetails } from '../components/answer/AnswerDetails.tsx';
import { Header } from '../components/base/Header.tsx';
import { Page } from '../components/base/Page.tsx';
import type { ScreenProps } from '../navigation/routes.ts';

export function ItemScreen({ route }: ScreenProps<'Item'>): ReactNode {
  const { answer } = route.params;
  return (
    <Page>
      <Header title={answer.itemName} />
      <AnswerBody answer={answer}>
        <AnswerDetails answer={answer} />
      </AnswerBody>
    </Page>
  );
}
