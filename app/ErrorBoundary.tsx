import { Component, type PropsWithChildren, type ReactNode } from "react"

import { FailureScreen } from "./screens/FailureScreen"

interface ErrorBoundaryState {
  failure: { error: unknown } | null
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null }

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } }
  }

  override render(): ReactNode {
    const { failure } = this.state
    if (!failure) return this.props.children
    return (
      <FailureScreen
        kind="renderFailed"
        error={failure.error}
        onRetry={() => this.setState({ failure: null })}
      />
    )
  }
}
