import type { ReactNode } from "react";

import { BLANK, splitMarks } from "@/rules/marks";
import type { Bilingual } from "@/types/content";

import { Box } from "./Box";
import { Span, type SpanProps, Text, type TextProps } from "./Text";

type Props = TextProps & { children: string };

function Marked({ children, mark, ...props }: Props & { mark: SpanProps }): ReactNode {
  return (
    <Text {...props}>
      {splitMarks(children).map(({ text, marked }, index) =>
        marked ? (
          <Span key={index} {...mark}>
            {text}
          </Span>
        ) : (
          text
        )
      )}
    </Text>
  );
}

/** An explanation, with the Spanish that it quotes in italics. */
export function Explanation(props: Props): ReactNode {
  return (
    <Marked size="small" tone="muted" mark={{ italic: true, lang: "es", tone: "ink" }} {...props} />
  );
}

/** Spanish, with the part being taught in the accent colour. */
export function Sentence({ children, ...props }: Props): ReactNode {
  // A blank must not be left alone on the last line.
  const text = children.replace(` ${BLANK}`, `\u00A0${BLANK}`);
  return (
    <Marked lang="es" mark={{ strong: true, tone: "accent" }} {...props}>
      {text}
    </Marked>
  );
}

export function Example({
  example,
  centred,
}: {
  example: Bilingual;
  centred?: boolean;
}): ReactNode {
  return (
    <Box>
      <Sentence centred={centred}>{example.es}</Sentence>
      <Text size="small" tone="muted" lang="en" centred={centred}>
        {example.en}
      </Text>
    </Box>
  );
}
