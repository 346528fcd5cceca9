import { lexer, type MarkedToken, type Token, type Tokens } from "marked";
import { type ReactNode, useDeferredValue } from "react";
import { StyleSheet } from "react-native";

import { GAP, RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";

import { Box } from "./Box";
import { Icon } from "./Icon";
import { joinStyles } from "./joinStyles";
import { Span, type SpanProps, Text } from "./Text";

/** A longer text draws the rest of its blocks a frame later. */
const OPENING_BLOCKS = 4;

// Course text keeps italics for Spanish.
const SPANS: Record<string, SpanProps> = {
  strong: { strong: true },
  em: { italic: true, lang: "es" },
  del: { struck: true, tone: "muted" },
};

function inline(tokens: Token[]): ReactNode {
  return tokens.map((token, index) =>
    "tokens" in token && token.tokens ? (
      <Span key={index} {...SPANS[token.type]}>
        {inline(token.tokens)}
      </Span>
    ) : (
      "text" in token && token.text
    )
  );
}

function Table({ header, rows }: Tokens.Table): ReactNode {
  const { narrow, largeText } = useLayout();
  return (
    <Box role="table" fill="page" style={styles.table}>
      {[header, ...rows].map((cells, line) => (
        <Box
          key={line}
          role="row"
          outline="hairline"
          style={joinStyles(styles, "line", { ruled: line > 0, stacked: largeText })}
        >
          {cells.map((cell, column) => (
            <Box key={column} grow={!largeText} role={cell.header ? "columnheader" : "cell"}>
              <Text size={narrow ? "caption" : "small"} strong={cell.header}>
                {inline(cell.tokens)}
              </Text>
            </Box>
          ))}
        </Box>
      ))}
    </Box>
  );
}

function Block({ token, first }: { token: MarkedToken; first: boolean }): ReactNode {
  switch (token.type) {
    case "heading":
      return (
        <Text role="heading" aria-level={2} size="title" strong style={!first && styles.heading}>
          {inline(token.tokens)}
        </Text>
      );
    case "paragraph":
      return <Text>{inline(token.tokens)}</Text>;
    case "list":
      return token.items.map((item, index) => (
        <Box key={index} style={styles.item}>
          <Text tone="accent" aria-hidden>
            •
          </Text>
          <Text style={styles.words}>{inline(item.tokens)}</Text>
        </Box>
      ));
    case "blockquote":
      return (
        <Box fill="accentWash" style={[styles.item, styles.tip]}>
          <Icon name="hint" size={20} />
          <Text size="small" style={styles.words}>
            {inline(token.tokens)}
          </Text>
        </Box>
      );
    case "table":
      return <Table {...token} />;
    default:
      return null;
  }
}

export function Markdown({ lines }: { lines: string[] }): ReactNode {
  const blocks = lexer(lines.join("\n"));
  const whole = useDeferredValue(true, false);
  return (
    <Box gap={GAP}>
      {(whole ? blocks : blocks.slice(0, OPENING_BLOCKS)).map((token, index) => (
        <Block key={index} token={token as MarkedToken} first={index === 0} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: GAP },
  item: { flexDirection: "row", gap: 10 },
  words: { flex: 1 },
  tip: { borderRadius: RADIUS.tile, padding: 14 },
  table: { borderRadius: RADIUS.tile },
  line: { flexDirection: "row", columnGap: 14, paddingHorizontal: 10, paddingVertical: 8 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  stacked: { flexDirection: "column" },
});
