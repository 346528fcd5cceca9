import type { ReactNode } from "react";

import { Box, Card } from "@/components/ui/Box";
import { Section } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Example } from "@/components/ui/Marked";
import { Span, Text } from "@/components/ui/Text";
import { DIALOGUE_EMBLEMS } from "@/constants/emblems";
import { usePreferences } from "@/contexts/PreferencesContext";
import { castOf } from "@/rules/dialogues";
import type { Dialogue } from "@/types/content";

export function Scene({ dialogue }: { dialogue: Dialogue }): ReactNode {
  const { language } = usePreferences();
  return (
    <Card row gap={16}>
      <Icon name={DIALOGUE_EMBLEMS[dialogue.id]} size={32} />
      <Box grow gap={2}>
        <Text italic>{dialogue.setting[language]}</Text>
        {castOf(dialogue, language).map(({ speaker, role }) => (
          <Text key={speaker} size="caption" tone="muted">
            <Span strong lang="es">
              {speaker}
            </Span>
            {role && `, ${role}`}
          </Text>
        ))}
      </Box>
    </Card>
  );
}

export function KeyPhrases({ dialogue }: { dialogue: Dialogue }): ReactNode {
  const { strings } = usePreferences();
  return (
    <Section label={strings.dialogues.keyPhrases}>
      <Card>
        {dialogue.keyPhrases.map((phrase) => (
          <Example key={phrase.es} example={phrase} />
        ))}
      </Card>
    </Section>
  );
}
