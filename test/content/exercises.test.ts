import { DIALOGUES } from "@/course/dialogues";
import { EXERCISES } from "@/course/listening";
import { getById } from "@/course/lookup";
import { cellId, CELLS, LOOKALIKES } from "@/course/verbs";
import { VOCABULARY } from "@/course/vocabulary";
import { regularForm } from "@/rules/regularForms";
import { withoutAccents } from "@/rules/text";
import type { Bilingual } from "@/types/content";

import { breaking, says, wordsIn } from "./files";

const spoken = (lines: Bilingual[]) => lines.map(({ es }) => es).join(" ");

describe("listening", () => {
  test.each([
    ["short", 45, 65, 3],
    ["everyday", 70, 100, 4],
    ["full", 120, 160, 5],
  ])(
    "the %s band has 7 clips of %i to %i words, with %i questions",
    (name, fewest, most, count) => {
      const exercises = EXERCISES.filter(({ band }) => band === name);
      const broken = breaking(exercises, ({ transcript, questions }) => {
        const { length } = wordsIn(spoken(transcript));
        return length >= fewest && length <= most && questions.length === count;
      });
      expect(exercises).toHaveLength(7);
      expect(broken).toEqual([]);
    }
  );

  test.each(EXERCISES)("$id points at real sentences, words and verb forms", (exercise) => {
    const { questions, transcript, wordIds, verbForms } = exercise;
    const cells = verbForms.map(({ verb, tense, person }) =>
      getById(CELLS, cellId(verb, tense, person))
    );
    expect(breaking(questions, ({ evidence }) => transcript[evidence])).toEqual([]);
    expect(wordIds.filter((id) => !VOCABULARY.byId[id])).toEqual([]);
    expect(breaking(cells, ({ form }) => says(spoken(transcript), form))).toEqual([]);
    expect(spoken(transcript)).not.toMatch(/\d/);
  });

  test("picking the longest option does no better than chance", () => {
    const questions = EXERCISES.flatMap((exercise) => exercise.questions);
    const won = questions.filter(({ options, answerIndex }) =>
      options.every(
        (option, index) => index === answerIndex || option.length < options[answerIndex].length
      )
    );
    expect(won.length).toBeLessThanOrEqual(questions.length / 3);
  });
});

test.each(DIALOGUES)("in $id both speakers speak, and every key phrase is said", (dialogue) => {
  const { lines, speakers, keyPhrases } = dialogue;
  expect(new Set(lines.map(({ speaker }) => speaker))).toEqual(new Set(speakers));
  expect(keyPhrases.filter(({ es }) => !says(spoken(lines), es))).toEqual([]);
  expect(spoken(lines)).not.toMatch(/\d/);
});

describe("verbs", () => {
  test("a part of the form is highlighted exactly where the form is irregular", () => {
    const broken = breaking(CELLS, (cell) => {
      // Vi, vio and veis are regular: they only drop the accent, having one syllable.
      const regular = regularForm(cell);
      const irregular = ![regular, withoutAccents(regular)].includes(cell.form);
      return cell.form.includes(cell.irregularPart) && irregular === (cell.irregularPart !== "");
    });
    expect(broken).toEqual([]);
  });

  test("every lookalike is one of the forms without its accent", () => {
    const accented = CELLS.filter(({ form }) => form !== withoutAccents(form));
    const spellings = accented.map(({ form }) => withoutAccents(form));
    expect(LOOKALIKES.filter(({ spelling }) => !spellings.includes(spelling))).toEqual([]);
  });
});
