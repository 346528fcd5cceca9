import type { ReactNode } from "react";

import { Box } from "@/components/ui/Box";
import { Option, optionState } from "@/components/ui/Option";
import { useKeys } from "@/hooks/useKeys";
import type { Language } from "@/types/content";

export type Choices = { options: string[]; lang: Language; answerIndex: number };

type Props = { choices: Choices; reply?: { option?: number }; onChoose: (option: number) => void };

/** Options that are answered by a single tap, or by their number. */
export function OptionList({
  choices: { options, lang, answerIndex },
  reply,
  onChoose,
}: Props): ReactNode {
  useKeys((key) => Number(key) - 1 in options && (() => onChoose(Number(key) - 1)));
  return (
    <Box gap={8}>
      {options.map((text, index) => (
        <Option
          key={index}
          text={text}
          lang={lang}
          shortcut={index + 1}
          state={optionState(index, answerIndex, reply)}
          disabled={Boolean(reply)}
          keepsFocus
          onPress={() => onChoose(index)}
        />
      ))}
    </Box>
  );
}
