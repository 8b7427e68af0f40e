import type { ReactNode } from 'react';
import { Setback } from '../components/identifying/Setback.tsx';
import { Working } from '../components/identifying/Working.tsx';
import { useIdentification } from '../hooks/useIdentification.ts';
import type { ScreenProps } from '../navigation/routes.ts';

export function IdentifyingScreen({ route }: ScreenProps<'Identifying'>): ReactNode {
  const { question } = route.params;
  const { setback, retry } = useIdentification(question);

  if (setback) return <Setback question={question} setback={setback} onRetry={retry} />;
  return <Working question={question} />;
}
