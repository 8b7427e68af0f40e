import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../base/Button.tsx';
import { Emblem, StatusPage } from '../base/StatusPage.tsx';

type State = { hasCrashed: boolean };

/** Starting again mounts the children afresh, which opens their first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

function Crashed({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusPage
      emblem={<Emblem picture="construct-outline" hue="danger" />}
      title={t('crash.title')}
      text={t('crash.body')}
    >
      <Button icon="refresh-cw" label={t('crash.restart')} onPress={onRestart} />
    </StatusPage>
  );
}
