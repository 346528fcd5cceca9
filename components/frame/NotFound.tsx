import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Message } from "@/components/ui/Message";
import { Screen } from "@/components/ui/Screen";
import { usePreferences } from "@/contexts/PreferencesContext";

export function NotFound(): ReactNode {
  const { strings } = usePreferences();
  const router = useRouter();

  function goHome(): void {
    // Otherwise the Learn tab would keep this screen on top of its stack.
    if (router.canDismiss()) router.dismissAll();
    router.replace("/");
  }
  return (
    <Screen title={strings.notFound.heading} backTo="/" column stage="low">
      <Message hero icon="signpost" title={strings.notFound.title} text={strings.notFound.text}>
        <Button label={strings.goHome} onPress={goHome} />
      </Message>
    </Screen>
  );
}
