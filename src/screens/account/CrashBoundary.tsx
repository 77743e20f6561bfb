import { hide as hideNativeSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../services';
import { Backdrop } from './Backdrop';

/** Reads no account data, since that may be what crashed. */
function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Backdrop>
      <EmptyState
        icon="hammer-wrench"
        title={t('account.crash.title')}
        message={t('account.crash.message')}
        action={{ label: t('account.crash.restart'), icon: 'home-outline', onPress: onRestart }}
      />
    </Backdrop>
  );
}

class Boundary extends Component<{ report: (error: unknown) => void; children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override componentDidCatch(error: unknown) {
    hideNativeSplash();
    this.props.report(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

export function CrashBoundary({ children }: { children: ReactNode }) {
  return <Boundary report={useServices().crashReports.report}>{children}</Boundary>;
}
