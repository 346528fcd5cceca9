import {
  boolean,
  gtValue,
  literal,
  number,
  object,
  optional,
  parseJson,
  pipe,
  safeParse,
  string,
  union,
} from "valibot";

import type { Changes } from "@/types/progress";

import { rowsSchema } from "./rowsSchema";

const VERSION = 1;

/** What one key holds. `reset` marks a journal that replaces everything stored before it. */
export type StoredRecord = { rows: Changes; reset?: boolean };

export function encodeRecord(record: StoredRecord): string {
  return JSON.stringify({ version: VERSION, ...record });
}

export function decodeRecord(text: string): StoredRecord | "newer" | "damaged" {
  const current = object({
    version: literal(VERSION),
    rows: rowsSchema,
    reset: optional(boolean()),
  });
  const newer = object({ version: pipe(number(), gtValue(VERSION)) });
  const storedText = pipe(string(), parseJson(), union([current, newer]));
  const result = safeParse(storedText, text);
  if (!result.success) return "damaged";
  return "rows" in result.output
    ? { rows: result.output.rows, reset: result.output.reset }
    : "newer";
}
