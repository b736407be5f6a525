import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../components';
import {useDevice} from '../context/device.context';

function Crashed({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <Screen centered>
      <EmptyState
        icon="car-brake-alert"
        tone="danger"
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
        action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
      />
    </Screen>
  );
}

class Catcher extends Component<{onError(error: unknown): void; children: ReactNode}> {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({crashed: false})} />;
  }
}

/** Goes around each screen, so that the header and tabs outlive its crash, and around the app. */
export function ErrorBoundary({children}: {children: ReactNode}) {
  const {crashReports} = useDevice();
  return <Catcher onError={error => crashReports?.reportError(error)}>{children}</Catcher>;
}
