import { mapValues, range, uniq } from "es-toolkit";

import { CATEGORY_EMBLEMS, DIALOGUE_EMBLEMS, EXERCISE_EMBLEMS } from "@/constants/emblems";
import { ICONS, pathOf } from "@/constants/icons";
import { BADGES } from "@/course/badges";
import { CATEGORIES } from "@/course/categories";
import { DIALOGUES } from "@/course/dialogues";
import { TOPICS } from "@/course/grammar";
import { GUIDES } from "@/course/guides";
import { LESSONS, UNITS } from "@/course/lessons";
import { EXERCISES } from "@/course/listening";
import { getById } from "@/course/lookup";
import { VERBS } from "@/course/verbs";
import { VOCABULARY } from "@/course/vocabulary";

import { breaking, FILES } from "./files";

type Items = { id: string }[];

const idsOf = (items: Items) => items.map(({ id }) => id);
const onDisk = (folder: string) =>
  Object.fromEntries(
    FILES.filter(({ kind }) => kind === folder).map(({ name, content }) => [
      name.split("/")[1],
      content,
    ])
  );

test.each<[number, string, Items]>([
  [1963, "words", VOCABULARY.words],
  [27, "categories", CATEGORIES],
  [15, "verbs", VERBS],
  [4, "guides", GUIDES],
  [11, "grammar topics", TOPICS],
  [55, "grammar questions", TOPICS.flatMap(({ questions }) => questions)],
  [21, "listening exercises", EXERCISES],
  [84, "listening questions", EXERCISES.flatMap(({ questions }) => questions)],
  [30, "dialogues", DIALOGUES],
  [11, "units", UNITS],
  [98, "lessons", LESSONS],
  [24, "badges", BADGES],
])("there are %i %s, each with its own id", (count, _name, items) => {
  expect(idsOf(items)).toHaveLength(count);
  expect(idsOf(items)).toEqual(uniq(idsOf(items)));
});

test.each(
  Object.entries({ CATEGORIES, VERBS, GUIDES, TOPICS, EXERCISES, DIALOGUES, UNITS, LESSONS })
)("%s are listed in their order, from 1", (_name, items) => {
  expect(items.map(({ order }) => order)).toEqual(range(1, items.length + 1));
});

test.each<[string, Items]>([
  ["verbs", VERBS],
  ["guides", GUIDES],
  ["grammar", TOPICS],
  ["listening", EXERCISES],
  ["dialogues", DIALOGUES],
])("the course imports every file in %s, each named after its id", (folder, items) => {
  expect(idsOf(items).sort()).toEqual(Object.keys(onDisk(folder)).sort());
  for (const item of items) expect(item).toMatchObject(onDisk(folder)[item.id]);
});

test("the course imports every file of words, under its category", () => {
  expect(Object.keys(VOCABULARY.byCategory)).toEqual(idsOf(CATEGORIES));
  expect(mapValues(VOCABULARY.byCategory, idsOf)).toEqual(mapValues(onDisk("words"), idsOf));
});

test.each<[string, Items, Record<string, string>]>([
  ["category", CATEGORIES, CATEGORY_EMBLEMS],
  ["listening exercise", EXERCISES, EXERCISE_EMBLEMS],
  ["dialogue", DIALOGUES, DIALOGUE_EMBLEMS],
])("every %s has an emblem that exists", (_name, items, emblems) => {
  expect(breaking(items, ({ id }) => emblems[id] in ICONS)).toEqual([]);
  expect(Object.keys(emblems)).toHaveLength(items.length);
});

test("every icon is a single path", () => {
  expect(Object.keys(ICONS).filter((name) => !/^m[\w .-]+$/i.test(pathOf(name)))).toEqual([]);
});

describe("badges", () => {
  test("each has an emblem of its own", () => {
    expect(uniq(BADGES.map(({ emblem }) => emblem))).toHaveLength(BADGES.length);
  });

  test.each([
    ["lessonsDone", 1],
    ["bestStreak", 7],
    ["wordsMastered", 100],
    ["level", 10],
    ["gamesWithGold", 4],
  ])("one is for %s at %i", (rule, target) => {
    expect(BADGES).toContainEqual(expect.objectContaining({ rule, target }));
  });

  test.each<[string, Items]>([
    ["whole_course", LESSONS],
    ["every_clip", EXERCISES],
    ["grammarian", TOPICS],
  ])("%s asks for all that the course has", (id, items) => {
    expect(getById(BADGES, id).target).toBe(items.length);
  });
});
