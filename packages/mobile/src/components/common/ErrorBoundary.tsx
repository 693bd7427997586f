import { router } from 'expo-router';
import { Component, type ContextType, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { AppContext } from '@/hooks/useAppContext';

import { EmptyState } from './EmptyState';
import { IndigoScreen } from './IndigoScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a render error and offers the Console. The stores are outside it and keep their state. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  static contextType = AppContext;
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    const context = this.context as ContextType<typeof AppContext>;
    context?.services.errorReporter.reportError(error);
  }

  returnToConsole = (): void => {
    router.replace('/');
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <IndigoScreen footer={<Button label="Back to the Console" onPress={this.returnToConsole} />}>
        <EmptyState
          icon="warning"
          tone="accent"
          title="This screen stopped working"
          message="Your logbook is still on this phone. Go back to the Console and try again."
        />
      </IndigoScreen>
    );
  }
}
