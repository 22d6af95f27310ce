// Replaces a crashed tree with an error screen whose button mounts the tree again.
import { Component } from 'react';
import FatalError from './FatalError';

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.logger.logError('Render failed', error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <FatalError kind="renderError" onRetry={() => this.setState({ hasError: false })} />;
  }
}
