import type { ReactNode } from "react";

import { Wordmark } from "@/components/frame/Wordmark";
import { Box, Card, Hairline } from "@/components/ui/Box";
import { Section } from "@/components/ui/Group";
import { Explanation } from "@/components/ui/Marked";
import { Text } from "@/components/ui/Text";
import { usePreferences } from "@/contexts/PreferencesContext";
import { version } from "@/package.json";

export function About(): ReactNode {
  const { settings } = usePreferences().strings;
  return (
    <Section label={settings.about}>
      <Card>
        <Box spread wrap>
          <Wordmark />
          <Text size="small" tone="muted">
            {settings.version(version)}
          </Text>
        </Box>
        <Explanation>{settings.name}</Explanation>
        <Hairline />
        {Object.values(settings.credits).map(({ title, text }) => (
          <Box key={title}>
            <Text size="small" strong>
              {title}
            </Text>
            <Text size="small" tone="muted">
              {text}
            </Text>
          </Box>
        ))}
      </Card>
    </Section>
  );
}
