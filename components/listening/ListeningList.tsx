import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { BestScore } from "@/components/ui/BestScore";
import { Box, Card } from "@/components/ui/Box";
import { IconButton } from "@/components/ui/Button";
import { Panes } from "@/components/ui/Grid";
import { Group, Section } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Label, Text } from "@/components/ui/Text";
import { EXERCISE_EMBLEMS } from "@/constants/emblems";
import { usePreferences } from "@/contexts/PreferencesContext";
import { EXERCISES } from "@/course/listening";
import { useProgress } from "@/hooks/useProgress";
import { countScored, exerciseToTry } from "@/rules/listening";
import type { ListeningExercise } from "@/types/content";

import { clockTime } from "./clockTime";

export function ListeningList(): ReactNode {
  const { strings, titleOf } = usePreferences();
  const router = useRouter();
  const records = useProgress("listening");
  const next = exerciseToTry(EXERCISES, records);

  const open = ({ id }: ListeningExercise): void => router.navigate(`/listen/${id}`);
  const detailOf = ({ duration, questions }: ListeningExercise): string =>
    `${clockTime(duration)} · ${strings.questionCount(questions.length)}`;

  const band = (name: ListeningExercise["band"]): ReactNode => (
    <Section label={strings.listening.bands[name]}>
      <Group>
        {EXERCISES.filter((exercise) => exercise.band === name).map((exercise) => (
          <Row
            key={exercise.id}
            title={titleOf(exercise)}
            detail={detailOf(exercise)}
            emblem={<Icon name={EXERCISE_EMBLEMS[exercise.id]} />}
            status={<BestScore {...records[exercise.id]} total={exercise.questions.length} />}
            onPress={() => open(exercise)}
          />
        ))}
      </Group>
    </Section>
  );

  return (
    <Screen
      title={strings.places.listening}
      backTo="/learn"
      aside={strings.doneOf(countScored(EXERCISES, records), EXERCISES.length)}
    >
      {next && (
        <Card row>
          <Box grow>
            <Label>{strings.upNext}</Label>
            <Text size="title" strong>
              {titleOf(next)}
            </Text>
            <Text size="small" tone="muted">
              {detailOf(next)}
            </Text>
          </Box>
          <IconButton
            icon="play"
            label={`${strings.upNext}: ${titleOf(next)}`}
            size={56}
            fill="accent"
            tone="onFill"
            onPress={() => open(next)}
          />
        </Card>
      )}
      <Panes>
        {band("short")}
        {band("everyday")}
      </Panes>
      <Panes>
        {band("full")}
        <Section label={strings.listening.examMark}>
          <Card row>
            <Icon name="seal" tone="almost" size={32} />
            <Text size="small" tone="muted">
              {strings.listening.examRules}
            </Text>
          </Card>
        </Section>
      </Panes>
    </Screen>
  );
}
