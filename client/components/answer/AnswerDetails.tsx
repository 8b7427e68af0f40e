import type { Answer } from '@binocle/common';
import type { ReactNode } from 'react';
import { Section } from '../base/Section.tsx';
import { BinHero } from '../bins/BinHero.tsx';
import { BinCaveats } from './BinCaveats.tsx';
import { TipsCard } from './TipsCard.tsx';
import { WhyCard } from './WhyCard.tsx';

type Props = {
  answer: Answer;
  /** Any doubt about the answer. It comes before details that hold only if the item is right. */
  children?: ReactNode;
};

/** Everything that the rules say about one item. */
export function AnswerDetails({ answer, children }: Props): ReactNode {
  const { bin } = answer;
  return (
    <Section>
      <BinHero bin={bin} categoryId={answer.categoryId} regionName={answer.regionName} />
      {children}
      <BinCaveats bin={bin} exceptions={answer.exceptions} />
      <WhyCard answer={answer} />
      <TipsCard tips={answer.tips} />
    </Section>
  );
}
