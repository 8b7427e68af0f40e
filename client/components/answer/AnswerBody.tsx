import { isUnsure, type Answer } from '@binocle/common';
import type { ReactNode, Ref } from 'react';
import type { ScrollView } from 'react-native';
import { useScreenRoom } from '../../hooks/useScreenRoom.ts';
import { Footer, ScrollBody } from '../base/Page.tsx';
import { Section } from '../base/Section.tsx';
import { FindDropOffButton } from '../map/FindDropOffButton.tsx';

type Props = {
  answer: Answer;
  /** They stand under "Find drop-off". */
  otherActions?: ReactNode;
  scroller?: Ref<ScrollView>;
  children: ReactNode;
};

/** An answer that scrolls, over as many of its buttons as the screen has room to keep in view. */
export function AnswerBody({ answer, otherActions, scroller, children }: Props): ReactNode {
  const room = useScreenRoom();
  const pinsOthers = room === 'tall';
  // On a short screen the button would hide the warning under an unsure answer.
  const pinsMain = room === 'tall' || (room === 'short' && !isUnsure(answer));

  const main = answer.bin.requiresDropoff && <FindDropOffButton answer={answer} />;
  const pinnedMain = pinsMain && main;
  const pinnedOthers = pinsOthers && otherActions;

  return (
    <>
      <ScrollBody ref={scroller}>
        <Section>
          {children}
          {!pinsMain && main}
          {!pinsOthers && otherActions}
        </Section>
      </ScrollBody>
      {(pinnedMain || pinnedOthers) && (
        <Footer>
          {pinnedMain}
          {pinnedOthers}
        </Footer>
      )}
    </>
  );
}
