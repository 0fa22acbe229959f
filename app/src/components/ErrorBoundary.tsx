import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { reportFault } from '../services/platform/faults';
import { t } from '../translations';
import { FullPage } from './FullPage';
import { EmptyState } from './States';

interface Props {
  fallback?: ReactNode;
  children: ReactNode;
}

/** Replaces a part that failed to draw with an offer to draw it again. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportFault(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    if (this.props.fallback) return this.props.fallback;
    return (
      <FullPage>
        <EmptyState
          icon={CircleAlert}
          title={t('common.crash.title')}
          text={t('common.crash.text')}
          action={{ label: t('common.retry'), onPress: () => this.setState({ failed: false }) }}
        />
      </FullPage>
    );
  }
}
