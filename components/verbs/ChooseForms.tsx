import { xor } from "es-toolkit/array/xor";
import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";

import { ActionCard } from "@/components/ui/ActionCard";
import { Box } from "@/components/ui/Box";
import { Button, TextButton } from "@/components/ui/Button";
import { CheckTile } from "@/components/ui/CheckTile";
import { Grid, Panes } from "@/components/ui/Grid";
import { Section } from "@/components/ui/Group";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { Text } from "@/components/ui/Text";
import { TENSE_NAMES, TENSES, TYPING_MODES } from "@/constants/conjugation";
import { GAP } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { cellsOf, EVERY_FORM, glossOf, VERBS } from "@/course/verbs";
import { useTypingChoice } from "@/hooks/useTypingChoice";
import type { TypingChoice } from "@/types/progress";

export function ChooseForms(): ReactNode {
  const { strings, language } = usePreferences();
  const { narrow, wide, roomy, upright, sideways } = useLayout();
  const columns = narrow ? 2 : 3;
  const { verbs, typing } = strings;
  const router = useRouter();
  const [saved, remember] = useTypingChoice();
  const [choice, setChoice] = useState(saved);
  const count = cellsOf(choice).length;
  const everyVerb = choice.verbIds.length === VERBS.length;

  function change(part: Partial<TypingChoice>): void {
    setChoice({ ...choice, ...part });
    remember({ ...choice, ...part });
  }

  const start = (
    <Button
      label={verbs.startRound}
      disabled={count === 0}
      onPress={() => router.navigate("/typing")}
    />
  );
  return (
    <Screen
      title={verbs.chooseTitle}
      backTo="/learn/verbs"
      aside={
        sideways ? (
          <Box row gap={GAP}>
            <Text size="small" tone="muted">
              {verbs.formCount(count)}
            </Text>
            {start}
          </Box>
        ) : (
          verbs.formCount(count)
        )
      }
      footer={!wide && <ActionCard>{start}</ActionCard>}
    >
      <Section
        label={strings.places.verbs}
        fills={upright}
        aside={
          <TextButton
            label={everyVerb ? verbs.clearAll : verbs.selectAll}
            onPress={() => change({ verbIds: everyVerb ? [] : EVERY_FORM.verbIds })}
          />
        }
      >
        <Grid columns={sideways ? 5 : columns} gap={8} fills={upright}>
          {VERBS.map((verb) => (
            <CheckTile
              key={verb.id}
              label={verb.infinitive}
              lang="es"
              detail={roomy ? glossOf(verb, language) : undefined}
              on={choice.verbIds.includes(verb.id)}
              onPress={() => change({ verbIds: xor(choice.verbIds, [verb.id]) })}
            />
          ))}
        </Grid>
      </Section>
      <Panes stacked={upright}>
        <Section label={verbs.tensesAndPersons}>
          <Box gap={8}>
            <Grid columns={2} gap={8}>
              {TENSES.map((tense) => (
                <CheckTile
                  key={tense}
                  label={TENSE_NAMES[tense]}
                  lang="es"
                  on={choice.tenses.includes(tense)}
                  onPress={() => change({ tenses: xor(choice.tenses, [tense]) })}
                />
              ))}
            </Grid>
            <CheckTile
              label={verbs.includeVosotros}
              on={choice.vosotros}
              onPress={() => change({ vosotros: !choice.vosotros })}
            />
          </Box>
        </Section>
        <>
          <Section label={typing.mode}>
            <Segments
              label={typing.mode}
              fill="card"
              values={TYPING_MODES}
              selected={choice.mode}
              nameOf={(mode) => typing.modes[mode]}
              onSelect={(mode) => change({ mode })}
            />
          </Section>
          <Text size="small" tone={count === 0 ? "incorrect" : "muted"} centred>
            {count === 0 ? verbs.nothingChosen : typing.instructions[choice.mode]}
          </Text>
          {roomy && start}
        </>
      </Panes>
    </Screen>
  );
}
