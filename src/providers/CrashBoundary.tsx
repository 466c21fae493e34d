import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyPlaceholder } from '../components/ui';
import { i18n } from '../locales';
import { queryClient } from '../offline/queryCache';

/** Replaces a crash with a screen that can restart the app's screens. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  // Cached data could cause the same crash again.
  restartScreens = () => {
    queryClient.removeQueries();
    this.setState({ hasCrashed: false });
  };

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View style={{ flex: 1, justifyContent: 'center' }}>
        <EmptyPlaceholder
          icon="alert-circle"
          tone="red"
          title={i18n.t('common.crashTitle')}
          hint={i18n.t('common.crashHint')}
          action={{ label: i18n.t('common.retry'), onPress: this.restartScreens }}
        />
      </View>
    );
  }
}
