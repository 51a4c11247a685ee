import { Component } from 'react';
import { DependenciesContext } from '../context/DependenciesContext';
import { RecoveryScreen } from './RecoveryScreen';

/** Reports a render error and replaces `children` with the recovery screen. */
export class ErrorBoundary extends Component {
  static contextType = DependenciesContext;

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  state = { hasFailed: false };

  componentDidCatch(error) {
    this.context.reportError(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <RecoveryScreen onRecover={() => this.setState({ hasFailed: false })} />;
  }
}
