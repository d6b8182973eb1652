import { Component, type ReactNode } from 'react';

import { en } from '../../locales/en';
import { TroubleScreen } from './TroubleScreen';

interface State {
  crashed: boolean;
}

export class CrashGuard extends Component<{ children: ReactNode }, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <TroubleScreen {...en.trouble.crashed} onRetry={() => this.setState({ crashed: false })} />
    );
  }
}
