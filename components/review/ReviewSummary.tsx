import type { ReactNode } from "react";

import { ScoreCard } from "@/components/ui/ScoreCard";
import { Summary } from "@/components/ui/Summary";
import { WordGroup } from "@/components/words/WordGroup";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { useDeck } from "@/hooks/useDeck";
import { useLeave } from "@/hooks/useLeave";
import type { DeckCard } from "@/rules/deck";
import { POINTS } from "@/rules/points";
import { lapsedCards, type ReviewRound } from "@/rules/reviewRound";

import { ReviewOutlook } from "./ReviewOutlook";

type Props = { round: ReviewRound; changeLast: ReactNode; onStart: (cards: DeckCard[]) => void };

export function ReviewSummary({ round, changeLast, onStart }: Props): ReactNode {
  const { strings } = usePreferences();
  const { byId } = useVocabulary();
  const { due } = useDeck();
  const leave = useLeave("/practice");
  const total = round.cards.length;
  const lapsed = lapsedCards(round).map(({ wordId }) => byId[wordId]);

  return (
    <Summary
      title={strings.places.review}
      closeTo="/practice"
      other={
        due.length > 0 ? { label: strings.anotherRound, onPress: () => onStart(due) } : undefined
      }
      onFinish={leave}
      finishLabel={strings.done}
      result={
        <>
          <ScoreCard
            score={total - lapsed.length}
            total={total}
            detail={strings.pointsEarned(total * POINTS.reviewCard)}
          />
          {changeLast}
        </>
      }
    >
      <ReviewOutlook onStart={onStart} />
      {lapsed.length > 0 ? (
        <WordGroup label={strings.words.missed} words={lapsed} />
      ) : (
        <WordGroup
          label={strings.review.wordsSeen}
          words={round.cards.map(({ wordId }) => byId[wordId])}
        />
      )}
    </Summary>
  );
}
