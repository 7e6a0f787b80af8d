import { Provider as StoreProvider } from "jotai";
import type { ReactElement } from "react";

import type { AppServices } from "../core/platform/types";
import { AppContent } from "./AppContent";
import { ErrorBoundary } from "./ErrorBoundary";
import { FailureScreen } from "./FailureScreen";
import { useStartup } from "./useStartup";

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement | null {
  const [startup, retryStartup] = useStartup(services);

  switch (startup.status) {
    case "pending":
      // The native window already has the theme's background colour.
      return null;
    case "failed":
      return (
        <FailureScreen
          failure={startup.failure}
          services={services}
          onRetry={retryStartup}
        />
      );
    case "ready":
      // The store outlives the boundary's content, so pending attempts survive a render error.
      return (
        <StoreProvider store={startup.store}>
          <ErrorBoundary services={services}>
            <AppContent />
          </ErrorBoundary>
        </StoreProvider>
      );
  }
}
