import { countBy, range, uniq } from "es-toolkit";

import { VOCABULARY } from "@/course/vocabulary";
import { blankOut, splitMarks } from "@/rules/marks";
import { couldBeConfused } from "@/rules/options";
import { makeQuestion, makeWordQuestion, questionTypesFor } from "@/rules/questions";
import { seededRandom } from "@/rules/random";
import { meaningOf, withArticle } from "@/rules/words";

const { words, byId, synonyms } = VOCABULARY;
const random = seededRandom(1);
const questions = words.flatMap((word) =>
  questionTypesFor(word).map((type) => makeQuestion(VOCABULARY, word, type, random))
);
const onWords = questions.filter((question) => question.type !== "wordType");
const onMeanings = onWords.filter(({ type }) => type !== "complete");

/** Names the questions that break a rule, so that a failure lists them all. */
function breaking<Asked extends (typeof questions)[0]>(
  asked: Asked[],
  holds: (question: Asked) => boolean
) {
  return asked.filter((question) => !holds(question)).map(({ type, word }) => `${type} ${word.id}`);
}

function rivalsOf(id: string) {
  return range(30).flatMap(() => makeWordQuestion(VOCABULARY, byId[id], "recall", random).options);
}

describe("every question on every word", () => {
  test("has four different options, and points at the right one", () => {
    expect(uniq(questions.map(({ word }) => word))).toHaveLength(1963);
    const broken = breaking(
      questions,
      ({ type, word, options, answerIndex }) =>
        options.length === 4 &&
        new Set<unknown>(options).size === 4 &&
        options[answerIndex] === (type === "wordType" ? word.wordType : word)
    );
    expect(broken).toEqual([]);
  });

  test("offers words of one type, each spelled differently", () => {
    const broken = breaking(
      onWords,
      ({ word, options }) =>
        options.every(({ wordType }) => wordType === word.wordType) &&
        uniq(options.map(({ headword }) => headword)).length === 4
    );
    expect(broken).toEqual([]);
  });

  test.each(["es", "en"] as const)("has four meanings in %s, none naming the word", (language) => {
    const spaced = (text: string) => ` ${text.toLowerCase().replace(/\(.*?\)|[.,;:]/g, "")} `;
    const broken = breaking(onMeanings, ({ word, options }) => {
      const meanings = options.map((option) => spaced(meaningOf(option, language)));
      return uniq(meanings).length === 4 && !meanings.join().includes(spaced(word.headword));
    });
    expect(broken).toEqual([]);
  });

  test("never offers two synonyms, or two words with one translation", () => {
    const broken = breaking(onMeanings, ({ options }) => {
      const ids = new Set(options.map(({ id }) => id));
      const translations = options.flatMap(({ glossEn }) =>
        uniq(glossEn.replace(/ ?\(.*?\)/g, "").split(", "))
      );
      return (
        uniq(translations).length === translations.length &&
        synonyms.every((group) => group.filter((id) => ids.has(id)).length < 2)
      );
    });
    expect(broken).toEqual([]);
  });

  test("puts the answer in each place about equally often", () => {
    const counts = Object.values(countBy(questions, ({ answerIndex }) => answerIndex));
    expect(counts).toHaveLength(4);
    expect(Math.min(...counts) / questions.length).toBeGreaterThan(0.23);
  });
});

test.each([
  ["docena", "doce", "a synonym group"],
  ["tiempo_time", "tiempo_weather", "one spelling"],
  ["tiempo_time", "clima", "the other sense of tiempo"],
  ["planta_floor", "arbol", "the other sense of planta"],
  ["matricula_plate", "solicitud", "the other sense of matrícula"],
  ["fin_de_semana", "sabado", "a definition that names the other"],
  ["capital", "ciudad", "a gloss that names the other"],
])("%s and %s are kept apart by %s", (one, other) => {
  expect(couldBeConfused(VOCABULARY, byId[one], byId[other])).toBe(true);
  expect(couldBeConfused(VOCABULARY, byId[other], byId[one])).toBe(true);
});

describe("the form of the options gives nothing away", () => {
  test("a plural meets plurals, and a singular meets singulars of its own topic", () => {
    expect(rivalsOf("gafas").filter(({ plural }) => !plural)).toEqual([]);
    expect(rivalsOf("camisa").filter(({ plural }) => plural)).toEqual([]);
    expect(uniq(rivalsOf("camisa").map(({ categoryId }) => categoryId))).toEqual(["clothing"]);
  });

  test("el/la does not single out the only person", () => {
    expect(uniq(rivalsOf("cantante").map(({ gender }) => gender))).toEqual(["mf"]);
  });

  test("an idiom that is a verb meets verbs, and a question meets questions", () => {
    expect(rivalsOf("dar_la_cara").filter(({ glossEn }) => !/\bto /.test(glossEn))).toEqual([]);
    expect(rivalsOf("a_tiempo").filter(({ glossEn }) => glossEn.startsWith("to be"))).toEqual([]);
    expect(uniq(rivalsOf("por_que").map(({ categoryId }) => categoryId))).toEqual([
      "question_words",
    ]);
  });
});

test("a word is not asked in a way that answers itself or has no clear answer", () => {
  expect(questionTypesFor(byId.arbol).sort()).toEqual(["complete", "match", "recall", "wordType"]);
  expect(questionTypesFor(byId.hotel).sort()).toEqual(["complete", "wordType"]);
  for (const id of ["dos", "sin_embargo", "delante_de", "hola"]) {
    expect(questionTypesFor(byId[id])).not.toContain("wordType");
  }
});

test("a meaning is the gloss in English and the definition in Spanish", () => {
  expect(meaningOf(byId.arbol, "en")).toBe("tree");
  expect(meaningOf(byId.arbol, "es")).toBe(byId.arbol.definitionEs);
});

test.each([
  ["arbol", "el árbol"],
  ["agua", "el agua"],
  ["gafas", "las gafas"],
  ["turista", "el/la turista"],
  ["internet", "internet"],
  ["comer", "comer"],
])("%s is shown as %s", (id, shown) => {
  expect(withArticle(byId[id])).toBe(shown);
});

test("square brackets mark a word, or become its blank", () => {
  expect(blankOut("El [árbol] crece.")).toBe("El ___ crece.");
  expect(splitMarks("[Hoy] llueve.")).toEqual([
    { text: "Hoy", marked: true },
    { text: " llueve.", marked: false },
  ]);
});
