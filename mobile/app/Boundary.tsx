import { t } from 'i18next';
import { Component, Suspense, type ReactNode } from 'react';
import { EmptyState, Spinner } from '@/component/common';
import { reportCrash } from '@/services/crashReports';

/** A spinner while a lazy part loads, and a way forward if it crashes. */
export class Boundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return <Suspense fallback={<Spinner />}>{this.props.children}</Suspense>;
    const action = { label: t('common.retry'), onPress: () => this.setState({ crashed: false }) };
    return <EmptyState art="warning" title={t('common.crashed')} body={t('common.crashedBody')} action={action} />;
  }
}
