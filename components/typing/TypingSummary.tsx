import type { ReactNode } from "react";

import { SpokenRow } from "@/components/audio/SpokenRow";
import { Group, Section } from "@/components/ui/Group";
import { ScoreCard } from "@/components/ui/ScoreCard";
import { Summary } from "@/components/ui/Summary";
import { PRONOUNS, TENSE_NAMES } from "@/constants/conjugation";
import { usePreferences } from "@/contexts/PreferencesContext";
import { clipOf } from "@/course/clips";
import { POINTS } from "@/rules/points";
import { scoreOf } from "@/rules/quizzes";
import { missedCells, type TypingRound } from "@/rules/typingRound";
import type { Cell } from "@/types/content";
import type { ExerciseProps } from "@/types/exercise";

const LOW_STAGE_ROWS = 6;

type Props = ExerciseProps & {
  title: string;
  round: TypingRound;
  onAgain: (misses: Cell[]) => void;
};

export function TypingSummary({ round, onAgain, ...summary }: Props): ReactNode {
  const { strings } = usePreferences();
  const results = round.answers.map(({ kind }) => kind === "correct");
  const total = round.cells.length;
  const misses = missedCells(round);
  const clean = misses.length === 0;
  const listed = clean ? [...new Set(round.cells)] : misses;

  return (
    <Summary
      stage={listed.length > LOW_STAGE_ROWS ? "tall" : "low"}
      {...summary}
      closeTo="/learn/verbs"
      other={{
        label: clean ? strings.anotherRound : strings.typing.practiseMisses,
        onPress: () => onAgain(misses),
      }}
      result={
        <ScoreCard
          score={scoreOf(results.slice(0, total))}
          total={total}
          detail={strings.pointsEarned(scoreOf(results) * POINTS.typedForm)}
        />
      }
    >
      <Section label={clean ? strings.typing.formsTyped : strings.typing.formsMissed}>
        <Group>
          {listed.map((cell) => (
            <SpokenRow
              key={cell.id}
              text={cell.form}
              detail={`${cell.verb.infinitive} · ${PRONOUNS[cell.person][0]} · ${TENSE_NAMES[cell.tense]}`}
              clip={clipOf.cell(cell)}
            />
          ))}
        </Group>
      </Section>
    </Summary>
  );
}
