import { Component } from 'react';

import { FatalError } from './FatalError';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <FatalError onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
