import { upperFirst } from "es-toolkit/string/upperFirst";
import { type ReactNode, useState } from "react";

import { Group, Section } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Message } from "@/components/ui/Message";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Summary } from "@/components/ui/Summary";
import { Text } from "@/components/ui/Text";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useRecord } from "@/hooks/useRecord";
import { castOf, finishDialogue } from "@/rules/dialogues";
import type { Dialogue } from "@/types/content";
import type { ExerciseProps } from "@/types/exercise";

import { Performance } from "./Performance";
import { KeyPhrases, Scene } from "./Scene";

export function RolePlay({
  dialogue,
  onComplete,
  ...finish
}: ExerciseProps & { dialogue: Dialogue }): ReactNode {
  const { strings, language, titleOf } = usePreferences();
  const { dialogues } = strings;
  const record = useRecord();
  const [{ part, earned }, setStage] = useState<{ part?: string; earned?: number }>({});
  const header = { title: titleOf(dialogue), closeTo: `/learn/dialogues/${dialogue.id}` };

  if (part === undefined) {
    return (
      <Screen {...header} column>
        <Scene dialogue={dialogue} />
        <Section label={dialogues.pickPart}>
          <Group>
            {castOf(dialogue, language).map(({ speaker, role }) => (
              <Row
                key={speaker}
                title={speaker}
                lang="es"
                detail={role && upperFirst(role)}
                emblem={<Icon name="voice" />}
                onPress={() => setStage({ part: speaker })}
              />
            ))}
          </Group>
        </Section>
        <Text size="small" tone="muted" centred>
          {dialogues.rules}
        </Text>
        <KeyPhrases dialogue={dialogue} />
      </Screen>
    );
  }

  if (earned === undefined) {
    const end = (): void => {
      setStage({ part, earned: record(finishDialogue(dialogue.id, true)) });
      onComplete?.();
    };
    return <Performance header={header} dialogue={dialogue} part={part} onEnd={end} />;
  }

  const otherPart = dialogue.speakers.find((speaker) => speaker !== part);
  return (
    <Summary
      stage="low"
      {...header}
      {...finish}
      other={{ label: dialogues.otherPart, onPress: () => setStage({ part: otherPart }) }}
      result={
        <Message
          hero
          icon="masks"
          title={dialogues.finished}
          text={earned > 0 ? strings.pointsEarned(earned) : dialogues.paidToday}
        />
      }
    >
      <KeyPhrases dialogue={dialogue} />
    </Summary>
  );
}
