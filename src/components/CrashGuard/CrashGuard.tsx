import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState } from '../EmptyState/EmptyState';
import { CentredPage } from '../Page/CentredPage';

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
    return (
      <CentredPage>
        <EmptyState
          icon={CircleAlert}
          tone="red"
          title="This screen did not open"
          line="Check your connection. If it happens again, close the app and open it again."
          action={{
            label: 'Try again',
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </CentredPage>
    );
  }
}
