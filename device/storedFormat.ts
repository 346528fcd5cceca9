import * as schema from "valibot";

import type { Changes } from "@/types/progress";

import { rowsSchema } from "./rowsSchema";

const VERSION = 1;

/** What one key holds. `reset` marks a journal that replaces everything stored before it. */
export type StoredRecord = { rows: Changes; reset?: boolean };

export function encodeRecord(record: StoredRecord): string {
  return JSON.stringify({ version: VERSION, ...record });
}

export function decodeRecord(text: string): StoredRecord | "newer" | "damaged" {
  const current = schema.object({
    version: schema.literal(VERSION),
    rows: rowsSchema,
    reset: schema.optional(schema.boolean()),
  });
  const newer = schema.object({ version: schema.pipe(schema.number(), schema.gtValue(VERSION)) });
  const storedText = schema.pipe(
    schema.string(),
    schema.parseJson(),
    schema.union([current, newer])
  );
  const result = schema.safeParse(storedText, text);
  if (!result.success) return "damaged";
  return "rows" in result.output
    ? { rows: result.output.rows, reset: result.output.reset }
    : "newer";
}
