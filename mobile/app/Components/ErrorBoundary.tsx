import { ERROR_TEXT } from '@Constants/Text/errors';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { PlainScreen } from './PlainScreen';

type ErrorBoundaryState = { hasError: boolean };

/** The store lives above this boundary, so queued edits keep syncing after a render error. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <PlainScreen>
        <EmptyState
          pose="sleeping"
          title={ERROR_TEXT.crashTitle}
          text={ERROR_TEXT.crashText}
          actionLabel={ERROR_TEXT.tryAgain}
          onAction={() => this.setState({ hasError: false })}
        />
      </PlainScreen>
    );
  }
}
