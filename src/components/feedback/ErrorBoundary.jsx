import { t } from 'i18next';
import { Component } from 'react';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
          action={{
            label: t('actions.restart'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
