import { type ErrorBoundaryProps, router } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";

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
  const [detailed, setDetailed] = useState(false);

  function goHome(): void {
    router.replace("/");
    void retry();
  }

  return (
    <Message icon="warning" {...strings.crash}>
      <Button label={strings.goHome} onPress={goHome} />
      <Button
        look="onCard"
        label={strings.details}
        aria-expanded={detailed}
        onPress={() => setDetailed(!detailed)}
      />
      {detailed && (
        <Text size="caption" tone="muted" lang="en" centred>
          {error.message}
        </Text>
      )}
    </Message>
  );
}
