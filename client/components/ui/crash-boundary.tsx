import { t } from '@lingui/core/macro';
import { reloadAppAsync } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState } from './empty-state';

/** Offers a restart in place of a blank screen, as when a part of the app could not be fetched. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon={CircleAlert}
        title={t`Something went wrong`}
        hint={t`Check your connection and restart. Everything that you saved is safe.`}
        action={{ label: t`Restart the app`, onPress: () => reloadAppAsync() }}
      />
    );
  }
}
