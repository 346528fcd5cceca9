import { upperFirst } from "es-toolkit/string/upperFirst";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Box } from "@/components/ui/Box";
import { Button } from "@/components/ui/Button";
import { Panes } from "@/components/ui/Grid";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { TENSE_NAMES, TENSES } from "@/constants/conjugation";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { cellsOf } from "@/course/verbs";
import { useProgress } from "@/hooks/useProgress";
import type { Tense, Verb } from "@/types/content";

import { MasteryGrid } from "./Mastery";
import { typingAddress } from "./typingAddress";
import { VerbHeading, VerbTable } from "./VerbTable";

export function VerbPage({ verb, tense }: { verb: Verb; tense: Tense }): ReactNode {
  const { strings } = usePreferences();
  const router = useRouter();
  const { upright, sideways } = useLayout();
  const forms = useProgress("forms");
  const table = { verb: verb.id, tense };
  const tenses = (
    <Segments
      tabs
      label={strings.verbs.tense}
      fill="card"
      values={TENSES}
      selected={tense}
      nameOf={(value) => upperFirst(TENSE_NAMES[value])}
      langOf={() => "es"}
      onSelect={(value) => router.setParams({ tense: value })}
    />
  );

  return (
    <Screen
      title={strings.places.verbs}
      backTo="/learn/verbs"
      aside={sideways && <Box style={{ flex: 2 }}>{tenses}</Box>}
    >
      <VerbHeading verb={verb} />
      <Panes stacked={upright || sideways}>
        <>
          {!sideways && tenses}
          <VerbTable
            key={tense}
            verb={verb}
            tense={tense}
            split={sideways}
            action={
              <Button
                label={strings.verbs.practiseTyping}
                onPress={() => router.navigate(typingAddress(table))}
              />
            }
          />
        </>
        <>
          <Group>
            <Row
              title={strings.typing.modes.dictation}
              detail={strings.typing.instructions.dictation}
              emblem={<Icon name="ear" />}
              onPress={() => router.navigate(typingAddress({ ...table, mode: "dictation" }))}
            />
          </Group>
          <MasteryGrid cells={cellsOf({ verbIds: [verb.id] })} forms={forms} />
        </>
      </Panes>
    </Screen>
  );
}
