import * as v from "valibot";

import { PERSONS, TENSES } from "@/constants/conjugation";
import { ICONS } from "@/constants/icons";
import { MEASURES } from "@/rules/badges";

import { FILES } from "./files";

const list = (item: v.GenericSchema, fewest: number, most = fewest) =>
  v.pipe(v.array(item), v.minLength(fewest), v.maxLength(most));
const distinct = (item: v.GenericSchema, fewest: number, most = fewest) =>
  v.pipe(
    list(item, fewest, most),
    v.check((items) => new Set(items).size === items.length, "An item is repeated")
  );
const whole = (lowest: number, highest = Infinity) =>
  v.pipe(v.number(), v.integer(), v.minValue(lowest), v.maxValue(highest));
const bilingual = (text: v.GenericSchema) => v.strictObject({ es: text, en: text });
const byTense = (value: v.GenericSchema) => v.strictObject(v.entriesFromList(TENSES, value));

const id = v.pipe(v.string(), v.regex(/^[a-z0-9_]+$/));
const line = v.pipe(v.string(), v.regex(/^\S+(?: \S+)*$/, "Empty, or with stray spaces"));
const plain = v.pipe(line, v.regex(/^[^[\]]+$/, "Brackets are not drawn here"));
const marked = v.pipe(line, v.regex(/^(?:[^[\]]|\[[^[\]]+\])+$/, "Brackets do not pair up"));
const example = v.strictObject({ es: v.pipe(marked, v.includes("[")), en: plain });
const voice = v.picklist(["female", "male"]);
const titled = { id, titleEs: plain, titleEn: plain };
const ordered = { ...titled, order: whole(1) };
const article = {
  ...ordered,
  summary: bilingual(marked),
  bodyMd: bilingual(v.array(v.string())),
  examples: list(example, 8, Infinity),
};

const word = v.strictObject({
  id,
  headword: v.pipe(plain, v.regex(/^(?!(?:el|la|los|las) )[\p{L} ]+$/u)),
  wordType: v.picklist(["noun", "verb", "adj", "adv", "prep", "conj", "pron", "expr", "interj"]),
  gender: v.optional(v.picklist(["m", "f", "mf"])),
  plural: v.optional(v.literal(true)),
  article: v.optional(v.picklist(["el", ""])),
  typeArguable: v.optional(v.literal(true)),
  definitionEs: v.pipe(plain, v.maxLength(80), v.regex(/^\p{Lu}.*\.$/u)),
  glossEn: plain,
  examples: list(example, 2),
  distractors: distinct(id, 3),
  note: v.optional(bilingual(marked)),
});

const grammarQuestion = v.strictObject({
  id,
  prompt: v.pipe(plain, v.includes("___")),
  options: distinct(plain, 4),
  answerIndex: whole(0, 3),
  explanation: bilingual(marked),
});

const listeningQuestion = v.strictObject({
  id,
  prompt: v.pipe(plain, v.regex(/¿.+\?$/)),
  options: distinct(plain, 3),
  answerIndex: whole(0, 2),
  evidence: whole(0),
  notes: list(bilingual(marked), 3),
});

const verbForm = v.strictObject({
  verb: id,
  tense: v.picklist(TENSES),
  person: v.picklist(PERSONS),
});

const step = v.variant("kind", [
  v.strictObject({ kind: v.literal("words"), refIds: distinct(id, 8, 12) }),
  v.strictObject({ kind: v.picklist(["grammar", "dialogue", "listening"]), refIds: list(id, 1) }),
  v.strictObject({ kind: v.literal("verbs"), refIds: list(id, 1, 2) }),
  v.strictObject({ kind: v.literal("quiz"), refIds: list(id, 0) }),
]);

const SCHEMAS: Record<string, v.GenericSchema> = {
  categories: v.array(v.strictObject({ id, nameEs: plain, nameEn: plain, order: whole(1) })),
  words: v.array(word),
  synonyms: v.array(distinct(id, 2, Infinity)),
  verbs: v.strictObject({
    id,
    order: whole(1),
    infinitive: plain,
    glossEs: plain,
    glossEn: plain,
    kind: v.picklist(["regular", "stemChanging", "irregular"]),
    forms: byTense(list(plain, 6)),
    irregularParts: byTense(list(v.string(), 6)),
    patterns: byTense(bilingual(marked)),
  }),
  lookalikes: v.array(v.strictObject({ spelling: id, meaning: bilingual(marked) })),
  guides: v.strictObject(article),
  grammar: v.strictObject({ ...article, questions: list(grammarQuestion, 5) }),
  listening: v.strictObject({
    ...ordered,
    band: v.picklist(["short", "everyday", "full"]),
    setting: bilingual(plain),
    scene: v.picklist(["publicAddress", "phone", "radio", "room"]),
    voice,
    transcript: v.array(bilingual(plain)),
    questions: list(listeningQuestion, 3, 5),
    wordIds: distinct(id, 4, 7),
    verbForms: v.array(verbForm),
  }),
  dialogues: v.strictObject({
    ...ordered,
    area: v.picklist(["everyday", "travel", "work"]),
    register: v.picklist(["informal", "formal"]),
    setting: bilingual(plain),
    speakers: distinct(plain, 2),
    roles: list(bilingual(plain), 2),
    voices: distinct(voice, 2),
    lines: list(v.strictObject({ speaker: plain, es: plain, en: plain }), 10, 16),
    keyPhrases: list(bilingual(plain), 3, 5),
  }),
  units: v.array(v.strictObject({ ...ordered, level: v.picklist(["A2", "B1"]) })),
  lessons: v.array(v.strictObject({ ...ordered, unitId: id, steps: list(step, 4, 5) })),
  badges: v.array(
    v.strictObject({
      ...titled,
      description: bilingual(plain),
      rule: v.picklist(Object.keys(MEASURES)),
      target: whole(1),
      emblem: v.picklist(Object.keys(ICONS)),
    })
  ),
};

test.each(FILES)("$name follows its format", ({ kind, content, text }) => {
  const { issues = [] } = v.safeParse(SCHEMAS[kind], content);
  expect(issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`)).toEqual([]);
  // A decomposed accent would fail every typed answer and take a tile of its own.
  expect(text.match(/\S*\p{M}\S*/gu)).toBeNull();
});
