import { Component, type ReactNode } from 'react';
import { ErrorState, Screen } from '@/components';

/** Keeps a screen that fails to render from taking the whole app down with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override render(): ReactNode {
    if (this.state.error === null) return this.props.children;
    return (
      <Screen>
        <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Screen>
    );
  }
}
