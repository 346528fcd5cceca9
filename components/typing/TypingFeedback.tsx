import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PlayButtons } from "@/components/audio/PlayButton";
import { Box } from "@/components/ui/Box";
import { Later } from "@/components/ui/Later";
import { Explanation } from "@/components/ui/Marked";
import { Span, Text } from "@/components/ui/Text";
import { VerdictLine } from "@/components/ui/VerdictLine";
import { TOUCH_TARGET } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { clipOf } from "@/course/clips";
import type { Piece } from "@/rules/marks";
import type { Almost, Incorrect, Verdict } from "@/rules/verdict";
import type { Cell } from "@/types/content";

import { AccentLesson } from "./AccentLesson";
import { explainMistake } from "./explainMistake";

function Letters({ pieces, kind }: { pieces: Piece[]; kind: Verdict["kind"] }): ReactNode {
  const { colours } = usePreferences();
  const highlight = { backgroundColor: colours[`${kind}Wash`], textDecorationColor: colours[kind] };
  return pieces.map(({ text, marked }, index) =>
    marked ? (
      <Span key={index} testID="letter-at-fault" tone="ink" style={[styles.fault, highlight]}>
        {text}
      </Span>
    ) : (
      text
    )
  );
}

/** Why a form was wrong. A phone on its side has room for this only beside the action card. */
export function TypingLesson({
  cell,
  verdict,
}: {
  cell: Cell;
  verdict: Almost | Incorrect;
}): ReactNode {
  const { strings, language } = usePreferences();
  if (verdict.kind === "almost") return <AccentLesson cell={cell} verdict={verdict} />;
  return <Explanation centred>{explainMistake(verdict, cell, strings, language)}</Explanation>;
}

export function TypingFeedback({ cell, verdict }: { cell: Cell; verdict: Verdict }): ReactNode {
  const { strings } = usePreferences();
  const { short, sideways } = useLayout();
  const { form } = cell;
  const replay = (
    <Later width={2 * TOUCH_TARGET + 6} height={TOUCH_TARGET}>
      <Box row gap={6}>
        <PlayButtons clip={clipOf.cell(cell)} text={form} autoplay />
      </Box>
    </Later>
  );

  if (verdict.kind === "correct") {
    return (
      <Box row gap={6}>
        <Box grow wrap style={styles.line}>
          <VerdictLine kind="correct" size="small" text={strings.verdicts.correct} answer={form} />
          <Text strong lang="es">
            {form}
          </Text>
        </Box>
        {replay}
      </Box>
    );
  }

  const { kind } = verdict;
  const reason =
    kind === "almost"
      ? strings.typing.faults[verdict.fault]
      : strings.typing.mistakes[verdict.mistake.kind];
  return (
    <Box gap={short ? 6 : 10}>
      <VerdictLine
        kind={kind}
        size={short || reason.length > 21 ? "body" : "title"}
        text={`${strings.verdicts[kind]}: ${reason}`}
        answer={form}
        centred
      />
      <Box wrap centred style={styles.line}>
        <Text size={short || form.length > 9 ? "display" : "hero"} strong lang="es">
          <Letters pieces={verdict.formPieces} kind={kind === "almost" ? kind : "correct"} />
        </Text>
        {replay}
      </Box>
      {!(kind === "almost" && verdict.fault === "missing") &&
        verdict.typedPieces.some(({ marked }) => marked) && (
          <Text size="small" tone="muted" centred>
            {strings.typing.youTyped}{" "}
            <Span tone="ink" lang="es">
              <Letters pieces={verdict.typedPieces} kind={kind} />
            </Span>
          </Text>
        )}
      {!sideways && <TypingLesson cell={cell} verdict={verdict} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: 10 },
  fault: { textDecorationLine: "underline", borderRadius: 6 },
});
