import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Box, Card } from "@/components/ui/Box";
import { Button, ButtonRow } from "@/components/ui/Button";
import { Panes } from "@/components/ui/Grid";
import { Group, Section, SplitGroup } from "@/components/ui/Group";
import { Later } from "@/components/ui/Later";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { StatusMark } from "@/components/ui/StatusMark";
import { Text } from "@/components/ui/Text";
import { usePreferences } from "@/contexts/PreferencesContext";
import { GUIDES } from "@/course/guides";
import { CELLS, cellsOf, glossOf, VERBS } from "@/course/verbs";
import { useProgress } from "@/hooks/useProgress";
import { useTypingChoice } from "@/hooks/useTypingChoice";
import { cellsAt } from "@/rules/mastery";

import { MasteryCount } from "./Mastery";

const KINDS = ["regular", "stemChanging", "irregular"] as const;

export function VerbList(): ReactNode {
  const { strings, titleOf, language } = usePreferences();
  const router = useRouter();
  const forms = useProgress("forms");
  const guidesRead = useProgress("guides");
  const [choice] = useTypingChoice();

  const [regular, stemChanging, irregular] = KINDS.map((kind) => (
    <Section key={kind} label={strings.verbs.groups[kind]}>
      <Group>
        {VERBS.filter((verb) => verb.kind === kind).map((verb) => (
          <Row
            key={verb.id}
            title={verb.infinitive}
            lang="es"
            detail={glossOf(verb, language)}
            status={<MasteryCount cells={cellsOf({ verbIds: [verb.id] })} forms={forms} />}
            onPress={() => router.navigate(`/learn/verbs/${verb.id}`)}
          />
        ))}
      </Group>
    </Section>
  ));

  return (
    <Screen
      title={strings.places.verbs}
      backTo="/learn"
      aside={strings.masteredOf(cellsAt("mastered", CELLS, forms).length, CELLS.length)}
    >
      <Panes>
        <>
          <Card>
            <Box>
              <Text size="title" strong>
                {choice.mode === "dictation"
                  ? strings.typing.modes.dictation
                  : strings.places.typing}
              </Text>
              <Text size="small" tone="muted">
                {strings.verbs.choice(choice.verbIds.length, choice.tenses.length, choice.vosotros)}
              </Text>
            </Box>
            <ButtonRow>
              <Button
                look="onCard"
                label={strings.verbs.choose}
                onPress={() => router.navigate("/learn/verbs/choose")}
              />
              <Button label={strings.verbs.startRound} onPress={() => router.navigate("/typing")} />
            </ButtonRow>
          </Card>
          {regular}
          {stemChanging}
        </>
        <Later>{irregular}</Later>
      </Panes>
      <Later>
        <Section label={strings.verbs.guides}>
          <SplitGroup>
            {GUIDES.map((guide) => (
              <Row
                key={guide.id}
                title={titleOf(guide)}
                detail={guide.summary[language]}
                status={guidesRead[guide.id] && <StatusMark icon="correct" label={strings.done} />}
                onPress={() => router.navigate(`/learn/verbs/guide/${guide.id}`)}
              />
            ))}
          </SplitGroup>
        </Section>
      </Later>
    </Screen>
  );
}
