import { fireEvent, screen } from "expo-router/testing-library";

import { PERSONS } from "@/constants/conjugation";
import { clipOf } from "@/course/clips";
import { CELLS } from "@/course/verbs";

import {
  announcements,
  control,
  device,
  doubleTap,
  drawnText,
  open,
  press,
  restart,
  savedPoints,
  sound,
  text,
  type,
  wait,
} from "./app";
import { askedCell, checkForm, conjugate } from "./learner";

const field = () => screen.getByLabelText("Your answer");

async function ask(form: string) {
  const cell = CELLS.find((each) => each.form === form);
  await open(`/typing?verb=${cell.verb.id}&tense=${cell.tense}&person=${cell.person}`);
  return cell;
}

describe("a table", () => {
  test("Play all walks down it, and can be paused", async () => {
    await open("/learn/verbs/tener");
    await press("Pretérito", "tab");
    await press("Play all");
    await press("Pause");
    expect(device.speaker.audible).toEqual([]);
    await press("Play all");
    for (const person of PERSONS) {
      expect(device.speaker.audible).toEqual([`verbs/tener/preterito_${person}`]);
      await sound("ended");
    }
    expect(device.speaker.unreleased).toEqual([]);

    await press("Play all");
    await press("Futuro", "tab");
    expect(device.speaker.unreleased).toEqual([]);
  });

  test("a weak spot is drilled by a tap, and a third right answer masters it", async () => {
    await open("/learn/verbs/tener", { forms: { "tener/futuro_tu": { run: 2, accented: true } } });
    await press("tú, futuro: learning");
    await checkForm("tendrás");
    await press("Close");
    expect(control("tú, futuro: mastered")).toBeOnTheScreen();
  });
});

test("a form missed in a table's round returns once, and stays missed", async () => {
  await ask("hablé");
  await checkForm("hable");
  await press("Next");
  const asked = [];
  while (screen.queryByLabelText("Your answer")) {
    asked.push(askedCell().form);
    await checkForm(askedCell().form);
    await press("Next");
  }
  expect(asked.filter((form) => form === "hablé")).toHaveLength(1);
  await restart("/learn/verbs/hablar");
  expect(control("yo, pretérito: missed")).toBeOnTheScreen();
});

describe("feedback", () => {
  test.each(["hablé", "hable", "habl"])("%s gives nothing away before Check", async (typed) => {
    await ask("hablé");
    await type("Your answer", typed);
    await wait(1000);
    expect(drawnText()).not.toMatch(/Correct|Almost|Incorrect|hablé/);
    expect(announcements().join()).not.toContain("hablé");
    expect(device.speaker.audible).toEqual([]);
    expect(await savedPoints()).toBe(0);
    await press("Check");
    expect(drawnText()).toContain("hablé");
  });

  test("a form without an accent is not contrasted with itself", async () => {
    await ask("hablo");
    await checkForm("háblo");
    expect(text("Almost: an extra accent")).toBeOnTheScreen();
    expect(text("Hear both")).toBeNull();
  });
  test.each([
    [" Yo HABLÉ ", "hablé", "Correct", /^hablé$/],
    ["hable", "hablé", "Almost: the accent is missing", /ends in a vowel.*Without it, hable is/],
    ["hablo", "habló", "Almost: the accent is missing", /What you typed, hablo, is yo, presente/],
    ["fué", "fue", "Almost: an extra accent", /only one syllable/],
    ["cómia", "comía", "Almost: the accent is misplaced", /parts it from the a/],
    ["hablè", "hablé", "Almost: the wrong mark", /always rises to the right/],
    ["hablaste", "hablé", "Incorrect: another person", /hablaste is tú, pretérito/],
    ["hablaba", "hablé", "Incorrect: another tense", /hablaba is yo, imperfecto/],
    ["hablan", "hablé", "Incorrect: another person and tense", /hablan is ellos, presente/],
    ["tú hablé", "hablé", "Incorrect: another person", /the pronoun cannot be tú/],
    ["soy", "estoy", "Incorrect: another verb", /soy belongs to ser, not to estar/],
    ["tení", "tuve", "Incorrect: this form is irregular", /tener as if it were regular/],
    ["duermimos", "dormimos", "Incorrect: no stem change here", /You typed duermimos/],
    ["empezé", "empecé", "Incorrect: mind the c and z", /written c before e and i/],
    ["ablé", "hablé", "Incorrect: check the letters", /^h$/],
  ])("%s for %s is %s", async (typed, form, verdict, explanation) => {
    const cell = await ask(form);
    await checkForm(typed);
    expect(text(verdict)).toBeOnTheScreen();
    expect(text(explanation)).toBeOnTheScreen();
    expect(announcements()).toContain(`${verdict}. ${form}`);
    expect(device.speaker.audible).toEqual([clipOf.cell(cell)]);
    expect(await savedPoints()).toBe(verdict === "Correct" ? 3 : 0);
  });

  test("an almost shows the stress, and plays both words", async () => {
    await ask("hablé");
    await checkForm("hable");
    expect(control("ha-blé, stressed on blé", "img")).toBeOnTheScreen();
    await press("Hear both");
    expect(device.speaker.audible).toEqual(["verbs/hablar/preterito_yo"]);
    await sound("ended");
    expect(device.speaker.audible).toEqual(["lookalikes/hable"]);
  });
});

describe("the field", () => {
  test("corrects nothing, and an accent key inserts at the cursor", async () => {
    await ask("comía");
    expect(field().props).toMatchObject({
      autoCorrect: false,
      autoCapitalize: "none",
      maxLength: 40,
    });
    await type("Your answer", "coma");
    fireEvent(field(), "selectionChange", { nativeEvent: { selection: { start: 3, end: 3 } } });
    await press("í");
    expect(field()).toHaveDisplayValue("comía");
  });

  test("Enter checks and Enter goes on, but an empty answer is not graded", async () => {
    const enter = async (form: string) => {
      await type("Your answer", form);
      fireEvent(field(), "submitEditing");
      await wait();
    };
    await ask("tuve");
    await enter("  ");
    expect(control("Type the form first.", "alert")).toBeOnTheScreen();
    expect(device.storage.writes).toEqual([]);
    await enter("tuve");
    expect(text("Correct")).toBeOnTheScreen();
    await enter("tuve");
    expect(text("2 of 10")).toBeOnTheScreen();
    expect(field()).toHaveDisplayValue("");
  });
});

describe("a round", () => {
  test("a double tap neither pays nor advances twice", async () => {
    await ask("tuve");
    await type("Your answer", "tuve");
    await doubleTap("Check");
    await doubleTap("Next");
    expect(text("2 of 10")).toBeOnTheScreen();
    expect(await savedPoints()).toBe(3);
  });

  test("a miss returns once, is listed in the summary and can be practised alone", async () => {
    await open("/typing?verb=hablar");
    const missed = askedCell();
    await checkForm("no sé");
    await press("Next");
    await conjugate(9);

    expect(text("Second try")).toBeOnTheScreen();
    expect(askedCell()).toBe(missed);
    await checkForm("no sé");
    await press("Next");
    expect(text("9/10")).toBeOnTheScreen();
    expect(text("+27 points")).toBeOnTheScreen();
    await press(`Play ${missed.form}`);
    expect(device.speaker.audible).toEqual([clipOf.cell(missed)]);

    await press("Drill these");
    expect(await conjugate(1)).toEqual([missed]);
    expect(text("Full marks")).toBeOnTheScreen();
  });

  test("the choice of forms is remembered over a restart", async () => {
    await open("/learn/verbs/choose");
    await press("Clear");
    expect(control("Start a round")).toBeDisabled();
    for (const name of ["ser", "ir", "presente", "pretérito", "futuro", "Include vosotros"]) {
      await press(name, "checkbox");
    }
    await restart("/learn/verbs");
    expect(text("2 verbs · 1 tense · without vosotros")).toBeOnTheScreen();
    await press("Start a round");
    const forms = (await conjugate(10)).map(({ form }) => form);
    expect(forms.sort().join(" ")).toBe("era era eran eras iba iba iban ibas éramos íbamos");
  });

  test("dictation speaks a form without showing it", async () => {
    await open("/learn/verbs/comer?tense=futuro");
    await press("Dictation");
    for (const points of [3, 6]) {
      const heard = CELLS.find((cell) => device.speaker.audible.includes(clipOf.cell(cell)));
      expect(text(/comer/)).toBeNull();
      expect(screen.queryByLabelText(/comer/)).toBeNull();
      await checkForm(heard.form);
      expect(await savedPoints()).toBe(points);
      await press("Next");
    }
  });
});

test("a tense guide pays for its first reading only", async () => {
  await open("/learn/verbs/guide/condicional");
  await press("Mark as read");
  await restart("/learn/verbs/guide/condicional");
  await press("Done");
  expect(await savedPoints()).toBe(5);
});
