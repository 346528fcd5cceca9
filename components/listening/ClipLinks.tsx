import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Box } from "@/components/ui/Box";
import { Section } from "@/components/ui/Group";
import { Chip } from "@/components/ui/Pill";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useStore } from "@/contexts/ProgressContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { getById } from "@/course/lookup";
import { cellId, CELLS } from "@/course/verbs";
import { useProgress } from "@/hooks/useProgress";
import { addCards } from "@/rules/deck";
import { withArticle } from "@/rules/words";
import type { ListeningExercise } from "@/types/content";

type Props = { exercise: ListeningExercise };

export function ClipWords({ exercise }: Props): ReactNode {
  const { strings } = usePreferences();
  const { byId } = useVocabulary();
  const store = useStore();
  const cards = useProgress("cards");

  return (
    <Section label={strings.listening.words}>
      <Box wrap gap={8}>
        {exercise.wordIds.map((id) => (
          <Chip
            key={id}
            label={withArticle(byId[id])}
            lang="es"
            aria-label={`${withArticle(byId[id])}: ${cards[id] ? strings.words.inReview : strings.words.addToReview}`}
            icon={cards[id] ? "check" : "add"}
            fill={cards[id] ? "accentWash" : "card"}
            onPress={() => store.update(addCards([id]))}
          />
        ))}
      </Box>
    </Section>
  );
}

export function ClipVerbs({ exercise }: Props): ReactNode {
  const { strings } = usePreferences();
  const router = useRouter();
  if (exercise.verbForms.length === 0) return null;

  return (
    <Section label={strings.listening.verbs}>
      <Box wrap gap={8}>
        {exercise.verbForms.map(({ verb, tense, person }) => {
          const cell = getById(CELLS, cellId(verb, tense, person));
          return (
            <Chip
              key={cell.id}
              label={`${cell.form} · ${cell.verb.infinitive}`}
              lang="es"
              icon="chevronRight"
              onPress={() => router.navigate(`/verb/${verb}?tense=${tense}`)}
            />
          );
        })}
      </Box>
    </Section>
  );
}
