import * as schema from "valibot";

import { TENSES, TYPING_MODES } from "@/constants/conjugation";
import { SPEEDS } from "@/constants/playback";
import type { Changes } from "@/types/progress";

const { array, boolean, number, object, optional, picklist, string } = schema;

const count = schema.pipe(number(), schema.minValue(0));
const date = schema.pipe(string(), schema.isoDate());
const tally = { correct: count, total: count };
const kind = picklist([
  "lesson",
  "review",
  "quiz",
  "game",
  "listening",
  "verbPractice",
  "grammar",
  "dialogue",
]);

function table<Row>(
  row: schema.GenericSchema<Row>
): schema.GenericSchema<Record<string, Row | null>> {
  return schema.record(string(), schema.nullable(row));
}

// Strict, or a page whose table name is damaged would pass for an empty one and be written over.
const tables = schema.strictObject({
  stats: object({
    totalPoints: count,
    currentStreak: count,
    bestStreak: count,
    lastActiveDate: optional(date),
  }),
  settings: schema.partial(
    object({
      uiLang: picklist(["es", "en"]),
      theme: picklist(["system", "light", "dark"]),
      defaultSpeed: picklist(SPEEDS),
      typing: object({
        verbIds: array(string()),
        tenses: array(picklist(TENSES)),
        vosotros: boolean(),
        mode: picklist(TYPING_MODES),
      }),
    })
  ),
  cards: table(
    object({
      ease: number(),
      intervalDays: number(),
      repetitions: number(),
      lapses: number(),
      dueAt: number(),
      createdAt: number(),
    })
  ),
  lessons: table(
    object({ stepsDone: count, status: picklist(["inProgress", "done"]), updatedAt: number() })
  ),
  listening: table(
    object({ best: optional(count), total: count, examPassed: boolean(), lastAttemptDate: date })
  ),
  attempts: table(
    object({
      seed: number(),
      answers: schema.record(string(), count),
      heardSeconds: count,
      slowestSpeed: optional(number()),
      readTranscript: boolean(),
    })
  ),
  forms: table(object({ run: count, accented: boolean() })),
  grammar: table(object({ best: count, total: count })),
  guides: table(object({ readAt: number() })),
  dialogues: table(object({ paidDates: array(date), rolePlayed: boolean() })),
  dailyQuizzes: table(array(boolean())),
  scores: table(array(object({ id: string(), score: count, at: number() }))),
  badges: table(object({ unlockedAt: number() })),
  log: table(object({ kind, refId: optional(string()), points: count, ...tally, at: number() })),
  totals: table(object({ points: count, answers: schema.record(kind, object(tally)) })),
} satisfies Record<keyof Changes, unknown>);

export const rowsSchema = schema.partial(tables);
