import { router } from 'expo-router';
import { Component, type ErrorInfo, type PropsWithChildren } from 'react';
import { queryClient } from '../../../../lib/query-client';
import { ports } from '../../../../ports';
import { CrashScreen } from './CrashScreen';
import { startReporting } from './reporting';

export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };
  private stopReporting?: () => void;

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidMount(): void {
    this.stopReporting = startReporting();
  }

  override componentWillUnmount(): void {
    this.stopReporting?.();
  }

  override componentDidCatch(error: unknown, { componentStack }: ErrorInfo): void {
    ports().crashReports.report(error, { extra: { componentStack } });
  }

  private leave = (): void => {
    // A kept answer may be what broke the screen.
    queryClient.removeQueries();
    this.setState({ crashed: false }, () => router.replace('/'));
  };

  override render() {
    return this.state.crashed ? <CrashScreen onLeave={this.leave} /> : this.props.children;
  }
}
