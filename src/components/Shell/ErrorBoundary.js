import { Component } from 'react';

import Recovery from './Recovery';

export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <Recovery onRestart={() => this.setState({ hasFailed: false })} />;
  }
}
