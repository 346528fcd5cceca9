import type { ReactNode } from "react";

import { PlayButtons } from "@/components/audio/PlayButton";
import { SoundHint } from "@/components/audio/SoundHint";
import { ActionCard } from "@/components/ui/ActionCard";
import { Box } from "@/components/ui/Box";
import { Button, TextButton } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { GAP, TOUCH_TARGET } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { clipOf } from "@/course/clips";
import { haptic } from "@/device/haptics";
import { useKeys } from "@/hooks/useKeys";
import { useRecord } from "@/hooks/useRecord";
import { useRound } from "@/hooks/useRound";
import { type DeckCard, gradeCard, regradeCard } from "@/rules/deck";
import {
  canChangeLast,
  type ReviewAction,
  reviewQueue,
  reviewReducer,
  startReview,
} from "@/rules/reviewRound";
import { type Grade, GRADES } from "@/rules/scheduling";

import { Flashcard } from "./Flashcard";
import { GradeButtons } from "./GradeButtons";
import { ReviewSummary } from "./ReviewSummary";

type Props = { due: DeckCard[]; onStart: (cards: DeckCard[]) => void };

export function ReviewRound({ due, onStart }: Props): ReactNode {
  const { strings } = usePreferences();
  const { review } = strings;
  const { sideways } = useLayout();
  const { byId } = useVocabulary();
  const record = useRecord();
  const [round, advance] = useRound(() => startReview(due));
  const dispatch = (action: ReviewAction): boolean =>
    Boolean(advance((state) => reviewReducer(state, action)));

  const { cards, grades, position, flipped } = round;
  const queue = reviewQueue(round);
  const current = queue.at(position);
  const secondLook = position >= cards.length;
  const flip = (): boolean => dispatch({ type: "flip" });
  const pass = (): boolean => dispatch({ type: "pass" });

  function give(grade: Grade): void {
    if (!current || !dispatch({ type: "grade", grade })) return;
    haptic("tap");
    record(position < grades.length ? regradeCard(current, grade) : gradeCard(current, grade));
  }

  useKeys((key) => {
    if (!current) return undefined;
    if (key === " " || key === "Enter") return secondLook && flipped ? pass : flip;
    const grade = GRADES[Number(key) - 1];
    return grade && (secondLook ? pass : () => give(grade));
  });

  const changeLast = canChangeLast(round) && (
    <Box centred>
      <TextButton
        icon="replay"
        tone="muted"
        label={review.changeLast(review.grades[grades[position - 1]])}
        onPress={() => dispatch({ type: "changeLast" })}
      />
    </Box>
  );

  if (!current) return <ReviewSummary round={round} changeLast={changeLast} onStart={onStart} />;

  const word = byId[current.wordId];
  const answer = secondLook ? (
    <Button label={strings.next} onPress={pass} />
  ) : (
    <GradeButtons card={current.card} onGrade={give} />
  );
  return (
    <Screen
      title={strings.places.review}
      closeTo="/practice"
      aside={secondLook ? review.secondLook : strings.countOf(position + 1, cards.length)}
      progress={position / queue.length}
      column
      phase={`${position} ${flipped}`}
      footer={
        <ActionCard>
          {flipped ? answer : <Button label={review.showAnswer} onPress={flip} />}
        </ActionCard>
      }
    >
      <Box gap={GAP} style={{ flexGrow: 1, flexDirection: sideways ? "row" : "column" }}>
        <Flashcard key={position} word={word} flipped={flipped} onFlip={flip} />
        <Box row={!sideways} centred gap={GAP}>
          <PlayButtons key={position} clip={clipOf.word(word)} text={word.headword} autoplay />
        </Box>
      </Box>
      <Box style={{ minHeight: TOUCH_TARGET }}>{position === 0 ? <SoundHint /> : changeLast}</Box>
    </Screen>
  );
}
