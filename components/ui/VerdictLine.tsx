import { type ReactNode, useEffect } from "react";

import type { TextSize } from "@/constants/typeScale";
import { announce } from "@/device/announce";

import { Box } from "./Box";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = {
  kind: "correct" | "almost" | "incorrect";
  text: string;
  /** The right answer, which a screen reader says after the verdict. */
  answer: string;
  size?: TextSize;
  centred?: boolean;
};

/** Icon, words and colour together, so that none of them has to be seen. */
export function VerdictLine({ kind, text, answer, size = "title", centred }: Props): ReactNode {
  useEffect(() => announce(`${text}. ${answer}`), [text, answer]);
  return (
    <Box row gap={8} centred={centred}>
      <Icon name={kind} tone={kind} />
      <Text size={size} strong tone={kind}>
        {text}
      </Text>
    </Box>
  );
}
