import { type ErrorBoundaryProps, router } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { Box } from "@/components/ui/Box";
import { Button } from "@/components/ui/Button";
import { Message } from "@/components/ui/Message";
import { Middle } from "@/components/ui/Middle";
import { Text } from "@/components/ui/Text";
import { LayoutProvider } from "@/contexts/LayoutContext";
import { PreferencesProvider, usePreferences } from "@/contexts/PreferencesContext";

/** A page for when the app itself cannot be shown. It needs neither progress nor a navigator. */
export function Standalone({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => hideSplash(), []);
  return (
    <PreferencesProvider>
      <LayoutProvider>
        <Box grow fill="page" role="main">
          <Middle>{children}</Middle>
        </Box>
      </LayoutProvider>
    </PreferencesProvider>
  );
}

export function OpenElsewhere(): ReactNode {
  return <Message icon="tabs" {...usePreferences().strings.openElsewhere} />;
}

export function Crash({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { strings } = usePreferences();

  function goHome(): void {
    router.replace("/");
    void retry();
  }

  return (
    <Message icon="warning" {...strings.crash}>
      <Text size="caption" tone="muted" centred>
        {error.message}
      </Text>
      <Button label={strings.goHome} onPress={goHome} />
    </Message>
  );
}
