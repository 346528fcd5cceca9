import { Activity, type ReactNode, useRef, useState } from "react";

import { ActionCard } from "@/components/ui/ActionCard";
import { Appear } from "@/components/ui/Appear";
import { Card } from "@/components/ui/Box";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { CELLS } from "@/course/verbs";
import { haptic } from "@/device/haptics";
import { useKeys } from "@/hooks/useKeys";
import { useRecord } from "@/hooks/useRecord";
import { useTurns } from "@/hooks/useTurns";
import { typeForm } from "@/rules/mastery";
import { missedBefore, typingQueue } from "@/rules/typingRound";
import { judge, LONGEST_ANSWER, type Verdict } from "@/rules/verdict";
import type { Cell } from "@/types/content";
import type { ExerciseProps } from "@/types/exercise";
import type { TypingMode } from "@/types/progress";

import { AccentKeys } from "./AccentKeys";
import { AnswerField, type AnswerFieldHandle } from "./AnswerField";
import { TypingFeedback, TypingLesson } from "./TypingFeedback";
import { TypingPrompt } from "./TypingPrompt";
import { TypingSummary } from "./TypingSummary";

/** With less height than this, as a small phone has above its keyboard, the prompt takes one line. */
const LEAST_HEIGHT = { upright: 480, sideways: 300 };

type Props = ExerciseProps & { cells: Cell[]; mode: TypingMode; onAgain: (misses: Cell[]) => void };

export function TypingRound({ cells, mode, onComplete, ...summary }: Props): ReactNode {
  const { strings } = usePreferences();
  const { short, sideways } = useLayout();
  const record = useRecord();
  const turns = useTurns<Verdict>([]);
  const field = useRef<AnswerFieldHandle>(null);
  const [text, setText] = useState("");
  const [nudged, setNudged] = useState(false);
  const [cramped, setCramped] = useState(false);

  const { position, answers } = turns;
  const round = { cells, answers };
  const queue = typingQueue(round);
  const cell = queue.at(position);
  const verdict = answers.at(position);
  // The text is judged as it is typed, so that its feedback can be drawn unseen before Check.
  const result = verdict ?? (cell && judge(text, cell, CELLS, mode));
  const secondTry = position >= cells.length;
  const title = mode === "dictation" ? strings.typing.modes.dictation : strings.places.typing;

  function check(asked: Cell): void {
    setNudged(!result);
    const soFar = result && turns.answer(result);
    if (!soFar) return;
    haptic(result.kind);
    record(typeForm(asked, result.kind === "correct", missedBefore(round, asked, position)));
    if (soFar.length === cells.length) onComplete?.();
  }

  function goOn(): void {
    turns.next();
    setText("");
    field.current?.focus();
  }

  useKeys((key) => key === "Enter" && cell && (verdict ? goOn : () => check(cell)));

  if (!cell) return <TypingSummary title={title} round={round} {...summary} />;

  const proceed = verdict ? goOn : () => check(cell);
  const explaining = verdict !== undefined && verdict.kind !== "correct";
  const tooLong = text.length >= LONGEST_ANSWER;
  const question = (
    <>
      <TypingPrompt
        key={position}
        cell={cell}
        spoken={mode === "dictation" && !verdict}
        compact={cramped || (short && explaining)}
      />
      <AnswerField
        ref={field}
        text={text}
        verdict={verdict?.kind}
        compact={cramped || short}
        onChange={setText}
        onSubmit={proceed}
      />
      {sideways && explaining && (
        <Card gap={6} style={{ padding: 10 }}>
          <TypingLesson cell={cell} verdict={verdict} />
        </Card>
      )}
      {!verdict && (tooLong || (nudged && text.trim() === "")) && (
        <Text role="alert" size="caption" tone="muted" centred>
          {tooLong ? strings.tooLong(LONGEST_ANSWER) : strings.typing.empty}
        </Text>
      )}
    </>
  );

  return (
    <Screen
      title={title}
      closeTo="/learn/verbs"
      aside={secondTry ? strings.typing.secondTry : strings.countOf(position + 1, cells.length)}
      progress={answers.length / queue.length}
      column={!sideways}
      phase={position + answers.length}
      onRoom={(height) => setCramped(height < LEAST_HEIGHT[sideways ? "sideways" : "upright"])}
      split={sideways}
      footer={
        <ActionCard
          pane={sideways}
          feedback={
            <>
              {!verdict && <AccentKeys onPress={(letter) => field.current?.insert(letter)} />}
              <Appear key={position} waiting={!verdict}>
                <Activity mode={verdict ? "visible" : "hidden"}>
                  {result && <TypingFeedback cell={cell} verdict={result} />}
                </Activity>
              </Appear>
            </>
          }
        >
          <Button
            label={verdict ? strings.next : strings.typing.check}
            onPress={proceed}
            keepsFocus
          />
        </ActionCard>
      }
    >
      {question}
    </Screen>
  );
}
