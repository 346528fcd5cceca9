import { fireEvent, screen } from "expo-router/testing-library";

import { EXERCISES } from "@/course/listening";

import {
  announcements,
  control,
  device,
  doubleTap,
  heading,
  open,
  press,
  restart,
  saved,
  savedPoints,
  sound,
  tap,
  text,
  wait,
} from "./app";
import { submitExercise, withoutMarks } from "./learner";

const [exercise] = EXERCISES;
const ADDRESS = "/listen/platform_change";
const CLIP = "listening/platform_change";

const waveform = () => screen.getByLabelText("Position in the recording");

async function hearWholeClip() {
  await press("Play");
  jest.setSystemTime(Date.now() + (1000 * exercise.duration) / device.speaker.latest.rate - 100);
  await wait(100);
  await sound("ended");
}

describe("an exercise", () => {
  test("each of the 21 can be completed, and leads to the next", async () => {
    await open(ADDRESS);
    for (const each of EXERCISES) {
      await press("Play");
      expect(device.speaker.audible).toEqual([`listening/${each.id}`]);
      await submitExercise(each);
      expect(text("Full marks")).toBeOnTheScreen();
      await press(each === EXERCISES.at(-1) ? "Done" : "Next exercise");
    }
    expect(text("21 of 21 done")).toBeOnTheScreen();
    expect(await savedPoints()).toBe(5 * EXERCISES.flatMap(({ questions }) => questions).length);
    expect(device.speaker.unreleased).toEqual([]);
  });

  test("answers can be changed, and are kept over a restart", async () => {
    await open(ADDRESS);
    await press("A Madrid.", "radio");
    await press("A Valencia.", "radio");
    await restart(ADDRESS);
    expect(text("Question 2 of 3")).toBeOnTheScreen();
    await press("Previous");
    expect(control("A Valencia.", "radio")).toBeChecked();
    expect(control("A Madrid.", "radio")).not.toBeChecked();
  });

  test("Submit waits for every answer, and pays once for a double tap", async () => {
    await open(ADDRESS);
    await press("A Valencia.", "radio");
    await press("Next");
    await press("Next");
    await press("El ascensor.", "radio");
    expect(text("Submit")).toBeNull();
    await press("Answer question 2");
    await press("De la vía siete.", "radio");
    await press("Next");
    await doubleTap("Submit");
    expect(await savedPoints()).toBe(15);
  });

  test("a worse attempt explains its miss and leaves the best score alone", async () => {
    await open(ADDRESS);
    await submitExercise(exercise, 2);
    expect(text("New best")).toBeNull();
    await press("Try again");
    await submitExercise(exercise, 1);
    expect(text("New best")).toBeOnTheScreen();
    await press("Try again");
    expect(text(exercise.transcript[1].es)).toBeNull();

    await submitExercise(exercise, 2);
    expect(text("1/3")).toBeOnTheScreen();
    expect(text("New best")).toBeNull();
    expect(text(withoutMarks(exercise.questions[0].notes[0].en))).toBeOnTheScreen();
    await restart("/learn/listening");
    expect(control("Platform change")).toHaveTextContent(/Best2\/3$/);
  });

  test("its result adds a word to review, and links to a table and back", async () => {
    await open("/learn/listening");
    await press("Platform change");
    await submitExercise(exercise);
    await press("el tren: Add to review");
    expect(Object.keys((await saved()).cards)).toEqual(["tren"]);

    await press("Play");
    await press("pueden · poder");
    expect(heading("poder")).toBeOnTheScreen();
    expect(device.speaker.audible).toEqual([]);
    await press("Back");
    expect(control("el tren: In review")).toBeOnTheScreen();
  });
});

describe("the exam mark", () => {
  test("is earned by full marks after two plays at 1×", async () => {
    await open(ADDRESS);
    await hearWholeClip();
    await hearWholeClip();
    await submitExercise(exercise);
    expect(text("+15 points · 2 plays at 1×")).toBeOnTheScreen();
    await press("Close");
    expect(control("Exam mark", "img")).toBeOnTheScreen();
  });

  test.each([
    ["a slower speed", () => press("0.75×", "radio")],
    [
      "a third play, even after a restart",
      async () => {
        await hearWholeClip();
        await hearWholeClip();
        await restart(ADDRESS);
      },
    ],
    [
      "an earlier attempt that day",
      async () => {
        await submitExercise(exercise, 1);
        await press("Try again");
      },
    ],
  ])("is lost by %s", async (_reason, lose) => {
    await open(ADDRESS);
    await lose();
    await hearWholeClip();
    await submitExercise(exercise);
    expect(text("Full marks")).toBeOnTheScreen();
    expect(text("Exam mark")).toBeNull();
  });
});

describe("the player", () => {
  test("opens at the default speed", async () => {
    await open("/settings");
    await press("0.75×", "radio");
    await restart(ADDRESS);
    expect(control("0.75×", "radio")).toBeChecked();
    await press("Play");
    expect(device.speaker.latest.rate).toBe(0.75);
  });

  test("skips, replays and is moved by a screen reader", async () => {
    await open(ADDRESS);
    await press("Forward 5 seconds");
    await press("Play");
    await wait(1000);
    fireEvent(waveform(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
    expect(device.speaker.latest.position()).toBe(11);
    await press("Back 5 seconds");
    expect(waveform()).toHaveAccessibilityValue({ now: 6 });
    await press("Replay from the start");
    expect(device.speaker.latest.position()).toBe(0);
    expect(device.speaker.sounds).toHaveLength(1);
  });

  test("Hear that sentence plays the evidence and no more", async () => {
    const { start, end } = exercise.sentences[exercise.questions[1].evidence];
    await open(ADDRESS);
    await submitExercise(exercise);
    await tap(screen.getAllByRole("button", { name: "Hear that sentence" })[1]);
    expect(device.speaker.audible).toEqual([CLIP]);
    expect(Math.abs(device.speaker.latest.position() - start)).toBeLessThan(0.15);
    await wait(1000 * (end - start + 1));
    expect(device.speaker.audible).toEqual([]);
    expect(Math.abs(device.speaker.latest.position() - end)).toBeLessThan(0.15);
  });

  test("a sentence loops until it is switched off", async () => {
    const { start, end } = exercise.sentences[4];
    await open(ADDRESS);
    await submitExercise(exercise);
    await press("Loop sentence 5", "switch");
    await wait(2500 * (end - start));
    expect(device.speaker.latest.calls.filter((call) => call.startsWith("seek"))).toHaveLength(3);
    expect(control("Loop sentence 5", "switch")).toBeChecked();
    await press("Loop sentence 5", "switch");
    expect(device.speaker.audible).toEqual([]);
  });

  test("its button follows an interruption", async () => {
    await open(ADDRESS);
    await press("Play");
    await sound("paused");
    expect(control("Play")).toBeOnTheScreen();
    await sound("playing");
    expect(control("Pause")).toBeOnTheScreen();
  });
});

describe("a clip that fails", () => {
  beforeEach(() => {
    device.speaker.fails = () => true;
  });

  test("can be retried", async () => {
    await open(ADDRESS);
    await press("Play");
    expect(screen.getByText("Audio unavailable")).toBeOnTheScreen();
    expect(announcements()).toContain("Audio unavailable");
    device.speaker.fails = () => false;
    await press("Retry");
    expect(device.speaker.audible).toEqual([CLIP]);
    expect(text("Audio unavailable")).toBeNull();
  });

  test("offers the transcript, and that attempt sets no best", async () => {
    await open(ADDRESS);
    await press("Play");
    await press("Read the transcript");
    await restart(ADDRESS);
    expect(text(/El ascensor no funciona/)).toBeOnTheScreen();
    await submitExercise(exercise);
    expect(text("You read the transcript, so this sets no best score.")).toBeOnTheScreen();
    await press("Close");
    expect(control("Platform change")).toHaveTextContent(/New$/);
  });

  test("keeps a word's text, with Retry", async () => {
    await open("/learn/vocabulary/word/arbol");
    await press("Play árbol slowly");
    expect(text("Audio unavailable")).toBeOnTheScreen();
    expect(heading("el árbol")).toBeOnTheScreen();
    device.speaker.fails = () => false;
    await press("Retry");
    expect(device.speaker.audible).toEqual(["words/nature/arbol"]);
    expect(device.speaker.latest.rate).toBeLessThan(1);
    expect(text("Audio unavailable")).toBeNull();
  });
});

describe("a muted device", () => {
  const HINT = "The volume is off. Turn it up to listen";

  test("gets a hint", async () => {
    device.speaker.isMuted = async () => true;
    await open(ADDRESS);
    await press("Play");
    expect(text(HINT)).toBeOnTheScreen();
    expect(text(/^No sound\?/)).toBeNull();
  });

  test("gets the hint when it was muted during a pause", async () => {
    device.speaker.isMuted = async () => false;
    await open(ADDRESS);
    await press("Play");
    await press("Pause");
    expect(text(HINT)).toBeNull();
    device.speaker.isMuted = async () => true;
    await press("Play");
    expect(text(HINT)).toBeOnTheScreen();
  });

  test("gets a quiet line where the platform cannot tell", async () => {
    await open(ADDRESS);
    expect(text(/^No sound\?/)).toBeOnTheScreen();
  });
});

test("one sound plays at a time, and none after its screen or tab is left", async () => {
  await open("/learn/verbs/tener");
  await press("tengo");
  await press("tienes");
  expect(device.speaker.unreleased.map(({ clip }) => clip)).toEqual(["verbs/tener/presente_tu"]);
  await press("Home", "tab");
  expect(device.speaker.unreleased).toEqual([]);

  await press("Listening");
  await press("Up next: Platform change");
  await press("Play");
  expect(device.speaker.audible).toEqual([CLIP]);
  await press("Close");
  expect(device.speaker.unreleased).toEqual([]);
});
