import { endOfDay } from "date-fns/endOfDay";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Message } from "@/components/ui/Message";
import { usePreferences } from "@/contexts/PreferencesContext";
import { LESSONS } from "@/course/lessons";
import { useDates } from "@/hooks/useDates";
import { useDeck } from "@/hooks/useDeck";
import { useProgress } from "@/hooks/useProgress";
import { type DeckCard, dueBy, nextDueAt } from "@/rules/deck";
import { pendingLesson } from "@/rules/lessons";

type Props = { hero?: boolean; onStart: (cards: DeckCard[]) => void };

/** What there is to review outside a round: no cards, more that are due, or none for now. */
export function ReviewOutlook({ hero, onStart }: Props): ReactNode {
  const { strings } = usePreferences();
  const { review } = strings;
  const router = useRouter();
  const dates = useDates();
  const { deck, due, now } = useDeck();
  const lesson = pendingLesson(LESSONS, useProgress("lessons"));

  if (deck.length === 0) {
    return (
      <Message hero={hero} icon="cards" {...review.noCards}>
        {lesson && (
          <Button
            label={review.openLesson}
            onPress={() => router.replace(`/lesson/${lesson.id}`)}
          />
        )}
        <Button
          look="onCard"
          label={review.browseWords}
          onPress={() => router.dismissTo("/learn/vocabulary", { withAnchor: true })}
        />
      </Message>
    );
  }
  if (due.length > 0) {
    return (
      <Message
        hero={hero}
        icon="cards"
        title={review.dueCards(due.length)}
        text={review.inRounds}
      />
    );
  }
  const laterToday = dueBy(deck, endOfDay(now));
  return (
    <Message
      hero={hero}
      icon="check"
      title={review.caughtUp}
      text={review.nextDue(dates.when(nextDueAt(deck), now))}
    >
      {hero && (
        <Button label={strings.places.quick} onPress={() => router.replace("/quiz/quick")} />
      )}
      {laterToday.length > 0 && (
        <Button
          look="onCard"
          label={review.reviewEarly(laterToday.length)}
          onPress={() => onStart(laterToday)}
        />
      )}
    </Message>
  );
}
