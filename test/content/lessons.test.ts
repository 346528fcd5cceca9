import { uniq } from "es-toolkit";

import { DIALOGUES } from "@/course/dialogues";
import { TOPICS } from "@/course/grammar";
import { GUIDES } from "@/course/guides";
import { LESSONS, UNITS } from "@/course/lessons";
import { EXERCISES } from "@/course/listening";
import { getById } from "@/course/lookup";
import { VERBS } from "@/course/verbs";
import { VOCABULARY } from "@/course/vocabulary";
import type { Lesson, StepKind } from "@/types/content";

import { breaking } from "./files";

const kindsOf = ({ steps }: Lesson) => steps.map(({ kind }) => kind);
const sortedIds = (items: { id: string }[]) => items.map(({ id }) => id).sort();
const referencesOf = (wanted: StepKind) =>
  LESSONS.flatMap(({ steps }) => steps)
    .filter(({ kind }) => kind === wanted)
    .map(({ refIds }) => refIds);

test.each<[StepKind, { id: string }[]]>([
  ["words", VOCABULARY.words],
  ["grammar", TOPICS],
  ["dialogue", DIALOGUES],
  ["listening", EXERCISES],
])("the %s steps teach everything of their kind exactly once", (kind, items) => {
  expect(referencesOf(kind).flat().sort()).toEqual(sortedIds(items));
});

test("the verbs steps teach every guide and every verb, and no table twice", () => {
  const guides = referencesOf("verbs").filter(({ length }) => length === 1);
  const tables = referencesOf("verbs").filter(({ length }) => length === 2);
  expect(guides.flat().sort()).toEqual(sortedIds(GUIDES));
  expect(uniq(tables.map(([verb]) => verb)).sort()).toEqual(sortedIds(VERBS));
  expect(tables.filter(([verb, tense]) => !(tense in getById(VERBS, verb).forms))).toEqual([]);
  expect(uniq(tables.map(String))).toHaveLength(tables.length);
});

test("a lesson has one or two word sets, one or two other steps, and its quiz last", () => {
  const broken = breaking(LESSONS, (lesson) => {
    const kinds = kindsOf(lesson);
    const wordSets = kinds.filter((kind) => kind === "words").length;
    const counts = [wordSets, kinds.length - 1 - wordSets];
    return (
      kinds.indexOf("quiz") === kinds.length - 1 && counts.every((count) => [1, 2].includes(count))
    );
  });
  expect(broken).toEqual([]);
});

test("Lessons 1 and 2 have five steps, and Lesson 1 has listening and verb typing", () => {
  expect(LESSONS.slice(0, 2).map(({ steps }) => steps.length)).toEqual([5, 5]);
  expect(kindsOf(LESSONS[0])).toContain("listening");
  expect(LESSONS[0].steps.find(({ kind }) => kind === "verbs").refIds).toHaveLength(2);
});

test("every lesson has a title of its own in both languages", () => {
  expect(uniq(LESSONS.map(({ titleEs }) => titleEs))).toHaveLength(LESSONS.length);
  expect(uniq(LESSONS.map(({ titleEn }) => titleEn))).toHaveLength(LESSONS.length);
});

test("the lessons run through the units in order, from A2 to B1", () => {
  const units = LESSONS.map(({ unitId }) => getById(UNITS, unitId));
  expect(units.filter((unit, index) => unit !== units[index - 1])).toEqual(UNITS);
  expect(UNITS.map(({ level }) => level).join("")).toMatch(/^(?:A2)+(?:B1)+$/);
});
