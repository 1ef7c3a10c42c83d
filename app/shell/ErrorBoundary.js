import { Component } from 'react';

import { FailureScreen } from './FailureScreen.js';

export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  resetError = () => {
    this.props.onReset();
    this.setState({ error: null });
  };

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <FailureScreen kind="crash" error={error} onRetry={this.resetError} />;
  }
}
