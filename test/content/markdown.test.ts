import { lexer, type MarkedToken, walkTokens } from "marked";

import { TOPICS } from "@/course/grammar";
import { GUIDES } from "@/course/guides";

function tokensOf(lines: string[]) {
  const tokens: MarkedToken[] = [];
  walkTokens(lexer(lines.join("\n")), (token) => void tokens.push(token as MarkedToken));
  return tokens;
}

/** What components/ui/Markdown.tsx draws. It would drop or flatten anything else. */
function isDrawn(token: MarkedToken): boolean {
  switch (token.type) {
    case "heading":
      return token.depth === 2;
    case "list":
      return !token.ordered;
    case "list_item":
    case "blockquote":
      return token.tokens.length === 1 && ["text", "paragraph"].includes(token.tokens[0].type);
    case "table":
      return token.header.length <= 4;
    case "text":
      // A mark that is left in the text is one that failed to pair up.
      return Boolean(token.tokens) || !/[*~|[\]#]/.test(token.text);
    default:
      return ["space", "paragraph", "strong", "em", "del"].includes(token.type);
  }
}

describe.each([...TOPICS, ...GUIDES])("$id", ({ bodyMd }) => {
  const spanish = tokensOf(bodyMd.es);
  const english = tokensOf(bodyMd.en);

  test("uses only Markdown that the app draws", () => {
    const undrawn = [...spanish, ...english].filter((token) => !isDrawn(token));
    expect(undrawn.map(({ raw }) => raw)).toEqual([]);
  });

  test("has a table, and the same outline in both languages", () => {
    const outline = (tokens: MarkedToken[]) =>
      tokens.map(({ type }) => type).filter((type) => type === "heading" || type === "table");
    expect(outline(spanish)).toContain("table");
    expect(outline(english)).toEqual(outline(spanish));
  });
});
