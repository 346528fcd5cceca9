import { type ReactNode, useDeferredValue } from "react";

import { Grid } from "@/components/ui/Grid";
import { Option, optionState } from "@/components/ui/Option";
import { GAP } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { useKeys } from "@/hooks/useKeys";
import type { Language } from "@/types/content";

export type Choices = { options: string[]; lang: Language; answerIndex: number };

type Props = {
  choices: Choices;
  reply?: { option?: number };
  /** After a reply, keeps only the right option and the chosen one. */
  markedOnly?: boolean;
  onChoose: (option: number) => void;
};

/** Options that are answered by a single tap, or by their number. */
export function OptionList({
  choices: { options, lang, answerIndex },
  reply,
  markedOnly,
  onChoose,
}: Props): ReactNode {
  const { roomy } = useLayout();
  useKeys((key) => Number(key) - 1 in options && (() => onChoose(Number(key) - 1)));
  // The round ignores a second answer anyway, so the feedback need not wait for this. Only the
  // chosen option closes at once: it may have the focus, and would take the next Enter.
  const closed = useDeferredValue(Boolean(reply)) && Boolean(reply);
  const listed = options
    .map((text, index) => ({ text, index, state: optionState(index, answerIndex, reply) }))
    .filter(({ state }) => !(markedOnly && reply && state === "plain"));
  return (
    <Grid columns={roomy ? 2 : 1} gap={roomy ? GAP : 8}>
      {listed.map((option) => (
        <Option
          key={option.index}
          {...option}
          lang={lang}
          disabled={closed || option.index === reply?.option}
          onChoose={onChoose}
        />
      ))}
    </Grid>
  );
}
