import { intersection, uniq } from "es-toolkit";

import unrecognised from "@/assets/audio/verbs/unrecognised.json";
import { clipOf } from "@/course/clips";
import { roundAt } from "@/course/typingRounds";
import { CELLS, cellsOf, EVERY_FORM } from "@/course/verbs";
import { masteryOf, typeForm } from "@/rules/mastery";
import { seededRandom } from "@/rules/random";
import { pickCells, typingQueue } from "@/rules/typingRound";
import { judge } from "@/rules/verdict";
import type { Cell } from "@/types/content";
import type { TypingChoice } from "@/types/progress";

import { anySeed, forAll } from "./forAll";
import { Learner } from "./Learner";

const [hablo, hablas, habla] = CELLS;

describe("mastery", () => {
  function type(learner: Learner, correct: boolean, secondTry = false) {
    const points = learner.does(typeForm(hablo, correct, secondTry));
    return `${points} ${masteryOf(learner.progress.forms[hablo.id])}`;
  }

  test("a right form earns 3, three in a row master it, and a miss starts again", () => {
    const learner = new Learner();
    const results = [true, true, true, false, true].map((correct) => type(learner, correct));
    expect(masteryOf(undefined)).toBe("new");
    expect(results).toEqual(["3 learning", "3 learning", "3 mastered", "0 missed", "3 learning"]);
  });

  test("a right second try is paid, and the form stays missed", () => {
    const learner = new Learner();
    type(learner, false);
    expect(type(learner, true, true)).toBe("3 missed");
  });
});

describe("a round", () => {
  const runs = (cells: Cell[], run: number) =>
    Object.fromEntries(cells.map(({ id }) => [id, { run, accented: false }]));

  test("asks 10 different forms, favours the missed and leaves out the mastered", () => {
    const missed = CELLS.slice(0, 3);
    const mastered = CELLS.slice(30);
    const forms = { ...runs(missed, 0), ...runs(mastered, 3) };
    forAll(anySeed, (seed) => {
      const cells = pickCells({ pool: CELLS, size: 10 }, forms, seededRandom(seed));
      expect(uniq(cells)).toHaveLength(10);
      expect(intersection(cells, missed)).toHaveLength(3);
      expect(intersection(cells, mastered)).toHaveLength(0);
    });
  });

  test("from one table starts where asked, covers all six and never repeats at once", () => {
    const pool = CELLS.slice(0, 6);
    forAll(anySeed, (seed) => {
      const cells = pickCells({ pool, size: 10, first: habla }, runs(pool, 3), seededRandom(seed));
      expect(cells).toHaveLength(10);
      expect(cells[0]).toBe(habla);
      expect(uniq(cells)).toHaveLength(6);
      expect(cells.filter((cell, index) => cell === cells[index + 1])).toEqual([]);
    });
  });

  test("brings each missed form back once, an almost too", () => {
    const round = { cells: [hablo, hablas, habla], answers: [] };
    for (const [position, typed] of ["habló", "hablas", "no", "no", "no"].entries()) {
      round.answers.push(judge(typed, typingQueue(round)[position], CELLS, "conjugate"));
    }
    expect(typingQueue(round)).toEqual([hablo, hablas, habla, hablo, habla]);
  });
});

describe("the forms on offer", () => {
  const choice: TypingChoice = {
    verbIds: ["ser", "ir"],
    tenses: ["futuro"],
    vosotros: false,
    mode: "conjugate",
  };

  test("follow the remembered verbs and tenses, without vosotros if so chosen", () => {
    const forms = roundAt({}, choice).plan.pool.map(({ form }) => form);
    expect(forms.join(" ")).toBe("seré serás será seremos serán iré irás irá iremos irán");
  });

  test("start with the form that an address names, whatever was remembered", () => {
    const address = { verb: "hablar", tense: "preterito", person: "vosotros" };
    const { plan, mode } = roundAt(address, { ...choice, mode: "dictation" });
    expect([plan.first.form, plan.size, mode]).toEqual(["hablasteis", 10, "conjugate"]);
  });

  test("come in the mode that the address names, or else the remembered one", () => {
    const dictating: TypingChoice = { ...EVERY_FORM, mode: "dictation" };
    expect(roundAt({}, dictating).mode).toBe("dictation");
    expect(roundAt({ mode: "conjugate" }, dictating).mode).toBe("conjugate");
    expect(roundAt({ mode: "dictation" }, EVERY_FORM).mode).toBe("dictation");
  });

  test.each([{ verb: "volar" }, { tense: "perfecto" }, { person: "vos" }, { verb: ["ser", "ir"] }])(
    "are none for the address %j",
    (address) => {
      expect(roundAt(address, EVERY_FORM)).toBeUndefined();
    }
  );

  test("leave out of dictation exactly the recordings that failed their check", () => {
    const dictated = cellsOf({ mode: "dictation" });
    const leftOut = CELLS.filter((cell) => !dictated.includes(cell)).map(clipOf.cell);
    expect(leftOut.sort()).toEqual([...unrecognised].sort());
  });
});
