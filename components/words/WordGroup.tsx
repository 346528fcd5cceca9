import type { ReactNode } from "react";

import { SpokenRow } from "@/components/audio/SpokenRow";
import { TextButton } from "@/components/ui/Button";
import { Group, Section } from "@/components/ui/Group";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useStore } from "@/contexts/ProgressContext";
import { clipOf } from "@/course/clips";
import { useProgress } from "@/hooks/useProgress";
import { addCards } from "@/rules/deck";
import { meaningOf, withArticle } from "@/rules/words";
import type { Word } from "@/types/content";

/** A short list of words to hear again, all one tap from review. */
export function WordGroup({ label, words }: { label: string; words: Word[] }): ReactNode {
  const { strings, language } = usePreferences();
  const { narrow } = useLayout();
  const store = useStore();
  const cards = useProgress("cards");
  const added = words.every(({ id }) => cards[id]);
  const action = added ? strings.words.inReview : strings.words.addToReview;
  if (words.length === 0) return null;

  return (
    <Section
      label={label}
      aside={
        <TextButton
          icon={added ? "check" : "add"}
          label={narrow && !added ? strings.add : action}
          aria-label={action}
          tone={added ? "muted" : "accent"}
          disabled={added}
          onPress={() => store.update(addCards(words.map(({ id }) => id)))}
        />
      }
    >
      <Group>
        {[...new Set(words)].map((word) => (
          <SpokenRow
            key={word.id}
            text={withArticle(word)}
            detail={meaningOf(word, language)}
            clip={clipOf.word(word)}
          />
        ))}
      </Group>
    </Section>
  );
}
