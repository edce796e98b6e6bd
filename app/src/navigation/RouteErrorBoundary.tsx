import { Component, type ReactElement, type ReactNode } from 'react';

import { CrashScreen } from '@/screens/CrashScreen';
import { reportError } from '@/services/crash-reports';

class RouteErrorBoundary extends Component<{ children: ReactNode }, { error: Error | null }> {
  override state = { error: null };

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (error === null) return this.props.children;
    return <CrashScreen error={error} onRetry={() => this.setState({ error: null })} />;
  }
}

/** A navigator's `screenLayout`: a crash replaces one screen and leaves navigation working. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <RouteErrorBoundary>{children}</RouteErrorBoundary>;
}
