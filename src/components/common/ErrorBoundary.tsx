import { Component, type ReactNode } from 'react';

import { ErrorPage } from './ErrorPage';

interface Props {
  header?: ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;

    return (
      <ErrorPage
        kind="screen"
        header={this.props.header}
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
