import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { difference, uniq } from "es-toolkit";
import nspell from "nspell";

import { CELLS } from "@/course/verbs";

import { FILES, textsIn, wordsIn } from "./files";

// The package's own loader uses top-level await, which Jest cannot run.
const folder = dirname(require.resolve("dictionary-es"));
const dictionary = nspell(
  readFileSync(join(folder, "index.aff")),
  readFileSync(join(folder, "index.dic"))
);

/** Right spellings that the dictionary lacks. */
const ALLOWED = Object.values({
  names: `Alhambra Andalucía Betis Cadaqués Dani Doñana Everest Goya Javi Laforet Lanzarote
    Lisboa Londres Marie Menorca Noel Paco Picasso Sáhara Tomás`,
  withPronouns: `apáguelo cómpralo comprenderlo confirmármelo córtame escríbala fríalas guárdemelo
    hábleme límpiale mándeme mezclarlos pásale pasearlo permítame póngame pónganos ponme quítale
    recuérdame`,
  withSuffixes: "baratísimo bolsita librito osito simpatiquísimo vasitos",
  latinAmerican: `aguaviva banana básquet bife birome boletería cajuela clóset curita gripa guagua
    jeans jitomate laptop living mouse parqueadero parquear subte tecolote`,
  everyday: `ajillo boli champiñones finde fregona IVA peli pingüino pingüinos reembolsos senderista
    sonreíd videollamada`,
  letters: "gue güi ie rr ue",
}).flatMap((list) => wordsIn(list.toLowerCase()));

const SPANISH_FIELDS = ["es", "titleEs", "nameEs", "headword", "definitionEs", "prompt", "options"];
const QUOTED_SPANISH = /\[.*?\]|\*.*?\*/g;
const STEM_OR_ENDING = /(?<!\p{L})-\p{L}+|\p{L}+-(?!\p{L})/gu;

const contents = FILES.map(({ content }) => content);
// A struck-out form is wrong on purpose.
const read = (fields: string[]) =>
  textsIn(contents, fields).map((text) => text.replace(/~~.*?~~|\*\*/g, ""));

const texts = [
  ...read(SPANISH_FIELDS),
  ...read(["en"]).flatMap((text) => text.match(QUOTED_SPANISH) ?? []),
  ...CELLS.map(({ form }) => form),
].map((text) => text.replace(/[[\]*]/g, ""));
const words = uniq(texts.flatMap((text) => wordsIn(text.replace(STEM_OR_ENDING, ""))));
const unknown = words
  .filter((word) => word.length > 1 && !dictionary.correct(word))
  .map((word) => word.toLowerCase());

test("every Spanish word is in the dictionary or the allow-list", () => {
  expect(words.length).toBeGreaterThan(5000);
  expect(difference(unknown, ALLOWED)).toEqual([]);
});

test("the allow-list holds nothing that is not needed", () => {
  expect(difference(ALLOWED, unknown)).toEqual([]);
});

test.each(["¿?", "¡!", "«»", "()"])("%s open and close in pairs", ([opening, closing]) => {
  const isUnpaired = (text: string) => text.split(opening).length !== text.split(closing).length;
  expect(texts.filter(isUnpaired)).toEqual([]);
});
