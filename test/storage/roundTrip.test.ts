import * as check from "fast-check";

import { TENSES } from "@/constants/conjugation";
import { SPEEDS } from "@/constants/playback";
import { decodeRecord } from "@/device/storedFormat";
import { applyChanges, NEW_PROGRESS } from "@/rules/changes";
import type { ActivityKind, Changes } from "@/types/progress";

import { MemoryStorage } from "../stand-ins/MemoryStorage";
import { afterRestart, openStore } from "./stores";

const count = check.nat();
const moment = check.maxSafeNat();
const flag = check.boolean();
const fraction = check.double({ min: 0, max: 1000, noNaN: true });
const date = check
  .date({ min: new Date("1970-01-01"), max: new Date("9999-12-31"), noInvalidDate: true })
  .map((day) => day.toISOString().slice(0, 10));
const kind = check.constantFrom<ActivityKind>(
  "lesson",
  "review",
  "quiz",
  "game",
  "listening",
  "verbPractice",
  "grammar",
  "dialogue"
);
// A few ids recur, so that rows are also replaced and deleted.
const id = check.oneof(
  check.constantFrom("arbol", "ir/presente_yo", "2027-01"),
  check.stringMatching(/^[a-z0-9_]{1,8}$/)
);
const tally = { correct: count, total: count };

const optional = <Value>(value: check.Arbitrary<Value>) => check.option(value, { nil: undefined });
const table = <Row>(row: check.Arbitrary<Row>) =>
  check.dictionary(id, check.option(row), { maxKeys: 4 });

const changes = check.record(
  {
    stats: check.record({
      totalPoints: count,
      currentStreak: count,
      bestStreak: count,
      lastActiveDate: date,
    }),
    settings: check.record(
      {
        uiLang: check.constantFrom("es", "en"),
        theme: check.constantFrom("system", "light", "dark"),
        defaultSpeed: check.constantFrom(...SPEEDS),
        typing: check.record({
          verbIds: check.array(id),
          tenses: check.subarray(TENSES),
          vosotros: flag,
          mode: check.constantFrom("conjugate", "dictation"),
        }),
      },
      { requiredKeys: [] }
    ),
    cards: table(
      check.record({
        ease: fraction,
        intervalDays: count,
        repetitions: count,
        lapses: count,
        dueAt: moment,
        createdAt: moment,
      })
    ),
    lessons: table(
      check.record({
        stepsDone: count,
        status: check.constantFrom("inProgress", "done"),
        updatedAt: moment,
      })
    ),
    listening: table(
      check.record({ best: optional(count), total: count, examPassed: flag, lastAttemptDate: date })
    ),
    attempts: table(
      check.record({
        seed: count,
        answers: check.dictionary(id, count),
        heardSeconds: fraction,
        slowestSpeed: optional(check.constantFrom(...SPEEDS)),
        readTranscript: flag,
      })
    ),
    forms: table(check.record({ run: count, accented: flag })),
    grammar: table(check.record({ best: count, total: count })),
    guides: table(check.record({ readAt: moment })),
    dialogues: table(check.record({ paidDates: check.array(date), rolePlayed: flag })),
    dailyQuizzes: table(check.array(flag)),
    scores: table(check.array(check.record({ id: check.uuid(), score: count, at: moment }))),
    badges: table(check.record({ unlockedAt: moment })),
    log: table(check.record({ kind, refId: optional(id), points: count, ...tally, at: moment })),
    totals: table(
      check.record({ points: count, answers: check.dictionary(kind, check.record(tally)) })
    ),
  } satisfies { [Name in keyof Changes]-?: check.Arbitrary<Changes[Name]> },
  { requiredKeys: [] }
);

it("reads back any series of changes to any tables, with restarts in between", async () => {
  const steps = check.array(check.record({ changes, restart: flag }), {
    minLength: 1,
    maxLength: 6,
  });
  const readsBack = check.asyncProperty(steps, async (series) => {
    const storage = new MemoryStorage();
    let store = await openStore(storage);
    let expected = NEW_PROGRESS;
    for (const step of series) {
      store.update(() => step.changes);
      expected = applyChanges(expected, step.changes);
      await store.sync();
      if (step.restart) store = await openStore(storage);
    }
    const { progress, damaged } = await afterRestart(storage);
    expect({ progress, damaged }).toEqual({ progress: expected, damaged: false });
  });

  await check.assert(readsBack, { seed: 1, numRuns: 150 });
});

it("calls any other text damaged, without throwing", () => {
  const isDamaged = check.property(check.oneof(check.string(), check.json()), (text) => {
    expect(decodeRecord(text)).toBe("damaged");
  });

  check.assert(isDamaged, { seed: 1, numRuns: 300 });
});
