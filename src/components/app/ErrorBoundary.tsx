import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RecoveryView } from './RecoveryView';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render with a screen that can mount it again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <RecoveryView onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
