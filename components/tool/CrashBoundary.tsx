import { Component, type ReactNode } from 'react';

import { Placard } from '@/components/ui/Placard';

type State = { hasCrashed: boolean };

/** Keeps a crash in one tool from reaching the rest of the app. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Placard
        icon="alert-circle-outline"
        title="This tool has stopped"
        hint="Your notebook and the other tools are not affected."
        action={{ label: 'Try again', onPress: () => this.setState({ hasCrashed: false }) }}
      />
    );
  }
}
