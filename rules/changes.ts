import { once } from "es-toolkit/function/once";

import type { Changes, Progress, Table } from "@/types/progress";

export const NEW_PROGRESS: Progress = {
  stats: { totalPoints: 0, currentStreak: 0, bestStreak: 0 },
  settings: { theme: "system", defaultSpeed: 1 },
  cards: {},
  lessons: {},
  listening: {},
  attempts: {},
  forms: {},
  grammar: {},
  guides: {},
  dialogues: {},
  dailyQuizzes: {},
  scores: {},
  badges: {},
  log: {},
  totals: {},
};

export function tablesOf(changes: Changes): (keyof Progress)[] {
  return Object.keys(changes) as (keyof Progress)[];
}

export function entriesOf<Row>(table: Table<Row>): [string, Row][] {
  return Object.entries(table) as [string, Row][];
}

export function rowsOf<Row>(table: Table<Row>): Row[] {
  return Object.values(table) as Row[];
}

export function deletions(ids: string[]): Record<string, null> {
  return Object.fromEntries(ids.map((id) => [id, null]));
}

/** Where two sets of changes name the same row, the later one wins. */
export function mergeChanges(...sets: Changes[]): Changes {
  const merged: Changes = {};
  for (const changes of sets) {
    for (const name of tablesOf(changes)) Object.assign((merged[name] ??= {}), changes[name]);
  }
  return merged;
}

/** For hundreds of rows, a loop takes half as long as a spread. */
function copyOf(table: Table<unknown>): Table<unknown> {
  const copy: Table<unknown> = {};
  for (const id in table) copy[id] = table[id];
  return copy;
}

/** Tables that the changes leave alone keep their identity, so their screens do no work. */
export function applyChanges(progress: Progress, changes: Changes): Progress {
  const changed = tablesOf(changes).map((name) => {
    const table = copyOf(progress[name]);
    for (const [id, row] of Object.entries(changes[name] ?? {})) {
      if (row === null) delete table[id];
      else table[id] = row;
    }
    return [name, table];
  });
  return { ...progress, ...Object.fromEntries(changed) };
}

/** As `applyChanges`, for a reader of few tables: one is copied only when it is read. */
export function previewChanges(progress: Progress, changes: Changes): Progress {
  const preview = { ...progress };
  for (const name of tablesOf(changes)) {
    const get = once(() => applyChanges(progress, { [name]: changes[name] })[name]);
    Object.defineProperty(preview, name, { get });
  }
  return preview;
}
