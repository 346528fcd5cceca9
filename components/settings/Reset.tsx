import { type ReactNode, useState } from "react";

import { Card } from "@/components/ui/Box";
import { Button, ButtonRow, TextButton } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Section } from "@/components/ui/Group";
import { Message } from "@/components/ui/Message";
import { Text } from "@/components/ui/Text";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useStore } from "@/contexts/ProgressContext";
import { useToaster } from "@/contexts/ToastContext";

export function Reset(): ReactNode {
  const { settings } = usePreferences().strings;
  const store = useStore();
  const toaster = useToaster();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  function reset(): void {
    close();
    store.reset();
    toaster.show({ icon: "check", text: settings.resetDone });
  }

  return (
    <Section label={settings.privacy}>
      <Card gap={4} style={{ paddingBottom: 8 }}>
        <Text size="small" tone="muted">
          {settings.privacyText}
        </Text>
        <TextButton
          icon="bin"
          tone="incorrect"
          label={settings.reset}
          onPress={() => setAsking(true)}
        />
      </Card>
      {asking && (
        <Dialog label={settings.reset} onClose={close}>
          <Message icon="bin" {...settings.resetQuestion}>
            <ButtonRow>
              <Button look="onCard" label={settings.cancel} onPress={close} />
              <Button look="danger" label={settings.confirmReset} onPress={reset} />
            </ButtonRow>
          </Message>
        </Dialog>
      )}
    </Section>
  );
}
