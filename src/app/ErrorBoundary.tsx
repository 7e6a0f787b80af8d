import { Component, type ReactNode } from "react";

import type { AppServices } from "../core/platform/types";
import { FailureScreen } from "./FailureScreen";

interface ErrorBoundaryProps {
  services: AppServices;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureScreen
        failure="render"
        services={this.props.services}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
