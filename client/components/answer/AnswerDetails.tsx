import type { Answer } from '@binocle/common';
import type { ReactNode } from 'react';
import { Section } from '../base/Section.tsx';
import { BinHero } from '../bins/BinHero.tsx';
import { BinCaveats } from './BinCaveats.tsx';
import { Provenance } from './Provenance.tsx';
import { TipsCard } from './TipsCard.tsx';
import { WhyCard } from './WhyCard.tsx';

type Props = {
  answer: Answer;
  /** Any doubt about the answer. It stands between the bin and the reason. */
  children?: ReactNode;
};

/** Everything that the rules say about one item. */
export function AnswerDetails({ answer, children }: Props): ReactNode {
  const { bin } = answer;
  return (
    <Section>
      <BinHero bin={bin} categoryId={answer.categoryId} regionName={answer.regionName} />
      <BinCaveats bin={bin} exceptions={answer.exceptions} />
      {children}
      <Provenance bin={bin} authority={answer.authority} />
      <WhyCard reason={answer.reason} />
      <TipsCard tips={answer.tips} />
    </Section>
  );
}
