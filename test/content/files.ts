import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const ROOT = join(__dirname, "../../assets/content");

/** Every content file as it is on disk, under a name such as "words/food". */
export const FILES = readdirSync(ROOT, { recursive: true, encoding: "utf8" })
  .filter((path) => path.endsWith(".json"))
  .map((path) => {
    const text = readFileSync(join(ROOT, path), "utf8");
    const name = path.replaceAll("\\", "/").replace(".json", "");
    return { name, kind: name.split("/")[0], text, content: JSON.parse(text) };
  });

/** Every string within `value` that lies in one of the named fields. */
export function textsIn(value: unknown, fields: string[], field = ""): string[] {
  if (typeof value === "string") return fields.includes(field) ? [value] : [];
  if (Array.isArray(value)) return value.flatMap((item) => textsIn(item, fields, field));
  return Object.entries(value).flatMap(([key, item]) => textsIn(item, fields, key));
}

export function wordsIn(text: string): string[] {
  return text.match(/\p{L}+/gu) ?? [];
}

/** Whether a phrase occurs as whole words, whatever the case and punctuation. */
export function says(text: string, phrase: string): boolean {
  const spaced = (words: string) => ` ${wordsIn(words.toLowerCase()).join(" ")} `;
  return spaced(text).includes(spaced(phrase));
}

/** The ids of the items that break a rule, so that a failure lists them all. */
export function breaking<Item extends { id: string }>(
  items: Item[],
  holds: (item: Item) => unknown
): string[] {
  return items.filter((item) => !holds(item)).map(({ id }) => id);
}
