import { Component, type ReactNode } from 'react';

import { Page } from '../components/ui/Screen';
import { StatusMessage } from '../components/ui/StatusMessage';
import { reportError } from '../services/crashReports';

/** Reports a rendering error, and offers to mount its children afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    reportError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Page>
        <StatusMessage
          tone="error"
          icon="construct-outline"
          title="Something went wrong"
          message="Haulyard hit a problem showing this screen."
          action={{ label: 'Start again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Page>
    );
  }
}
