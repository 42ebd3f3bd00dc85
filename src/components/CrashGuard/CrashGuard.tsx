import { Component, type ReactNode } from 'react';
import { failure } from '../EmptyState/EmptyState';
import { MessagePage } from '../Page/MessagePage';

export function ScreenFailure({ retry }: { retry(): void }) {
  return (
    <MessagePage
      {...failure(
        'This screen did not open',
        'Check your connection. If it happens again, close the app and open it again.',
        retry,
      )}
    />
  );
}

/** Shows a way on in place of a blank screen when rendering fails. */
export class CrashGuard extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return <ScreenFailure retry={() => this.setState({ crashed: false })} />;
  }
}
