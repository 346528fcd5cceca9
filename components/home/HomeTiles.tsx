import type { ReactNode } from "react";

import { Grid } from "@/components/ui/Grid";
import { PlaceTile } from "@/components/ui/Places";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { CELLS } from "@/course/verbs";
import { useDailyQuizState } from "@/hooks/useDailyQuizState";
import { useDeck } from "@/hooks/useDeck";
import { useProgress } from "@/hooks/useProgress";
import { useSections } from "@/hooks/useSections";
import { cellsAt } from "@/rules/mastery";
import { QUIZ_LENGTH } from "@/rules/quizzes";

const CARDS_A_MINUTE = 5;

export function HomeTiles(): ReactNode {
  const { strings } = usePreferences();
  const { review } = strings;
  const { wide, roomy } = useLayout();
  const { deck, due } = useDeck();
  const daily = useDailyQuizState();
  const sections = useSections();
  const missedForms = cellsAt("missed", CELLS, useProgress("forms")).length;
  const nothingDue = deck.length === 0 ? review.noCards.title : review.caughtUp;

  return (
    <Grid columns={wide ? 3 : 2} fills={roomy}>
      <PlaceTile
        place="review"
        title={review.dueCards(due.length)}
        detail={
          due.length > 0 ? review.minutes(Math.ceil(due.length / CARDS_A_MINUTE)) : nothingDue
        }
      />
      <PlaceTile place="daily" detail={daily.detail} />
      <PlaceTile place="listening" detail={sections.listening.detail} />
      <PlaceTile
        place="typing"
        detail={missedForms > 0 ? strings.typing.toRevisit(missedForms) : strings.typing.oneRound}
      />
      <PlaceTile place="lessons" detail={sections.lessons.detail} />
      <PlaceTile place="vocabulary" detail={sections.vocabulary.detail} />
      <PlaceTile place="grammar" detail={sections.grammar.detail} />
      <PlaceTile place="dialogues" detail={sections.dialogues.detail} />
      <PlaceTile place="verbs" detail={sections.verbs.detail} />
      {/* Nine tiles fill three columns; two columns need a tenth. */}
      {!wide && <PlaceTile place="quick" detail={strings.questionCount(QUIZ_LENGTH)} />}
    </Grid>
  );
}
