import { uniq } from "es-toolkit";
import { constantFrom, string } from "fast-check";

import { searchWords } from "@/course/search";
import { VOCABULARY } from "@/course/vocabulary";
import { withArticle } from "@/rules/words";

import { forAll } from "./forAll";

const { words } = VOCABULARY;
const found = (query: string, among = words) =>
  searchWords(among, query).map(({ headword }) => headword);

test.each([
  ["arbol", "árbol"],
  ["  ÁRBOL ", "árbol"],
  ["a\u0301rbol", "árbol"],
  ["el árbol", "árbol"],
  ["tree", "árbol"],
  ["the tree", "árbol"],
  ["to eat", "comer"],
  ["eat", "comer"],
  ["¿Qué tal?", "qué tal"],
  ["¡hola!", "hola"],
  ["nino", "niño"],
  ["you’re welcome", "de nada"],
  ["check up", "revisión"],
  ["a mano", "a mano"],
  ["a hand", "mano"],
  ["papá", "papá"],
  ["papa", "papa"],
])("%j finds %s first", (query, headword) => {
  expect(found(query)[0]).toBe(headword);
});

test("exact matches come first, then prefixes, then the rest", () => {
  const among = ["llamar", "azul marino", "tren", "marido", "mar"].map((spelling) =>
    words.find(({ headword }) => headword === spelling)
  );
  expect(found("mar", among)).toEqual(["mar", "marido", "azul marino", "llamar"]);
});

test("every word comes first when typed as shown, and is found by its gloss", () => {
  expect(words.filter((word) => found(withArticle(word))[0] !== word.headword)).toEqual([]);
  expect(words.filter((word) => found(word.glossEn, [word]).length === 0)).toEqual([]);
});

test.each(["", "   ", "¿?"])("%j lists every word", (query) => {
  expect(found(query)).toHaveLength(1963);
});

test.each(["zzzz", ".*", "[a-z]+", "\\", "|", "|tren|", "^$", "__proto__", "<b>", "🚆", "\uD83D"])(
  "%j matches nothing",
  (query) => {
    expect(found(query)).toEqual([]);
  }
);

test("any text is safe to type, and lists no word twice", () => {
  for (const unit of ["binary", "grapheme-ascii"] as const) {
    forAll(string({ unit, maxLength: 60 }), (query) => {
      const results = searchWords(words, query);
      expect(uniq(results)).toHaveLength(results.length);
    });
  }
});

test("a search that stops early has the same best words as a whole one", () => {
  forAll(string({ unit: constantFrom(..."aácenlost "), minLength: 1, maxLength: 3 }), (query) => {
    expect(searchWords(words, query, 30).slice(0, 30)).toEqual(
      searchWords(words, query).slice(0, 30)
    );
  });
  expect(searchWords(words, "c", 30)).toHaveLength(30);
});
