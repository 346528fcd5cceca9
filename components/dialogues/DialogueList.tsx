import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Panes } from "@/components/ui/Grid";
import { Group, Section } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Later } from "@/components/ui/Later";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { StatusMark } from "@/components/ui/StatusMark";
import { DIALOGUE_EMBLEMS } from "@/constants/emblems";
import { usePreferences } from "@/contexts/PreferencesContext";
import { DIALOGUES } from "@/course/dialogues";
import { countRecorded } from "@/course/lookup";
import { useProgress } from "@/hooks/useProgress";
import type { Dialogue } from "@/types/content";

export function DialogueList(): ReactNode {
  const { strings, titleOf } = usePreferences();
  const { dialogues } = strings;
  const router = useRouter();
  const records = useProgress("dialogues");

  function detailOf({ id, lines, register }: Dialogue): string {
    const about = `${dialogues.lineCount(lines.length)} · ${dialogues.registers[register]}`;
    return records[id]?.rolePlayed ? `${about} · ${dialogues.rolePlayed}` : about;
  }

  const area = (name: Dialogue["area"]): ReactNode => (
    <Section label={dialogues.areas[name]}>
      <Group>
        {DIALOGUES.filter((dialogue) => dialogue.area === name).map((dialogue) => (
          <Row
            key={dialogue.id}
            title={titleOf(dialogue)}
            detail={detailOf(dialogue)}
            emblem={<Icon name={DIALOGUE_EMBLEMS[dialogue.id]} />}
            status={records[dialogue.id] && <StatusMark icon="correct" label={strings.done} />}
            onPress={() => router.navigate(`/learn/dialogues/${dialogue.id}`)}
          />
        ))}
      </Group>
    </Section>
  );

  return (
    <Screen
      title={strings.places.dialogues}
      backTo="/learn"
      aside={strings.doneOf(countRecorded(DIALOGUES, records), DIALOGUES.length)}
    >
      <Panes>
        {area("everyday")}
        <Later>
          {area("travel")}
          {area("work")}
        </Later>
      </Panes>
    </Screen>
  );
}
