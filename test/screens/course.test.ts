import { screen } from "expo-router/testing-library";

import { DIALOGUES } from "@/course/dialogues";
import { TOPICS } from "@/course/grammar";
import { LESSONS } from "@/course/lessons";
import { EXERCISES } from "@/course/listening";
import { getById } from "@/course/lookup";
import { VOCABULARY } from "@/course/vocabulary";
import { dayNumber } from "@/rules/calendar";
import { lessonQuiz } from "@/rules/quizzes";
import { seededRandom } from "@/rules/random";
import { withArticle, wordOfTheDay } from "@/rules/words";
import type { Lesson } from "@/types/content";

import {
  control,
  DAY,
  device,
  heading,
  moveAppTo,
  open,
  press,
  restart,
  saved,
  savedPoints,
  sound,
  text,
  TODAY,
  wait,
} from "./app";
import {
  answerQuiz,
  card,
  conjugate,
  optionIndex,
  studyWords,
  submitExercise,
  withoutMarks,
} from "./learner";

test("a grammar check explains each answer, and its best score reaches the list", async () => {
  const [topic] = TOPICS;
  await open("/learn/grammar");
  await press(topic.titleEn);
  expect(text(withoutMarks(topic.examples[0].es))).toBeOnTheScreen();
  await press("Take the 5-question check");
  for (const [index, question] of topic.questions.entries()) {
    await press(question.options[optionIndex(question, index > 0)]);
    expect(text(withoutMarks(question.explanation.en))).toBeOnTheScreen();
    await press("Next");
  }
  expect(await savedPoints()).toBe(20);
  await press("Done");
  await press("Back");
  expect(control(topic.titleEn)).toHaveTextContent(/Best4\/5$/);
});

describe("a dialogue", () => {
  const { lines } = getById(DIALOGUES, "cafe");

  test("shows its English on request, and plays a tapped line alone", async () => {
    await open("/learn/dialogues/cafe");
    expect(text(lines[2].en)).toBeNull();
    await press("Show English", "switch");
    await press(lines[2].en);
    expect(device.speaker.audible).toEqual(["dialogues/cafe/line_3"]);
    await sound("ended");
    expect(device.speaker.audible).toEqual([]);
  });

  test("Play all keeps the chosen speed, and pays once a day", async () => {
    await open("/learn/dialogues/cafe");
    await press("Play all");
    await press("Speed: 1×");
    await press("0.75×", "radio");
    for (const index of lines.keys()) {
      expect(device.speaker.latest).toMatchObject({
        clip: `dialogues/cafe/line_${index + 1}`,
        rate: 0.75,
      });
      await sound("ended");
    }
    expect(await savedPoints()).toBe(10);
    await press("Finish");
    expect(await savedPoints()).toBe(10);
  });

  test("a role-play hides the learner's lines until Reveal, then offers the other part", async () => {
    await open("/role-play/cafe");
    await press("Marta");
    for (let mine = 1; mine < lines.length; mine += 2) {
      expect(device.speaker.audible).toEqual([`dialogues/cafe/line_${mine}`]);
      await sound("ended");
      expect(text(lines[mine].en)).toBeOnTheScreen();
      expect(text(lines[mine].es)).toBeNull();
      expect(device.speaker.audible).toEqual([]);
      await press("Reveal");
      expect(text(lines[mine].es)).toBeOnTheScreen();
      expect(device.speaker.audible).toEqual([`dialogues/cafe/line_${mine + 1}`]);
      await press("Next");
    }
    expect(text("+10 points")).toBeOnTheScreen();
    await press("Play the other part");
    expect(text("Your turn: say it in Spanish")).toBeOnTheScreen();
    await wait(7000);
    expect(text("Said it? Reveal to check")).toBeOnTheScreen();
  });

  test("a role-play's pause carries on after a glance at another app", async () => {
    await open("/role-play/cafe");
    await press("Camarero");
    await moveAppTo("background");
    await moveAppTo("active");
    await wait(7000);
    expect(text("Said it? Reveal to check")).toBeOnTheScreen();
  });
});

describe("the lessons", () => {
  async function passQuiz(lesson: Lesson) {
    await answerQuiz(lessonQuiz(VOCABULARY, lesson, seededRandom(device.seed)));
    await press("Continue");
  }

  test("Lesson 1 runs through its five steps, pays, and leads to Lesson 2", async () => {
    const [lesson] = LESSONS;
    await open(`/lesson/${lesson.id}`);
    expect(device.speaker.audible).toEqual(["words/travel/tren"]);
    await studyWords(lesson.steps[0]);
    await submitExercise(EXERCISES[0]);
    await press("Continue");
    await studyWords(lesson.steps[2]);
    await press("Practice typing");
    await conjugate(6);
    await press("Continue");
    await passQuiz(lesson);

    expect(heading("Lesson 1 complete")).toBeOnTheScreen();
    expect(await savedPoints()).toBe(5 + 15 + 5 + 18 + 50 + 50);
    await press("Next lesson");
    expect(text("Lesson 2 · Step 1 of 5")).toBeOnTheScreen();
    await press("Close");
    expect(text("Lesson 2 · 0%")).toBeOnTheScreen();
    expect(control("Due cards: 20")).toBeOnTheScreen();
    await press("Lessons");
    expect(control(lesson.titleEn)).toHaveTextContent(/Done$/);
  });

  test("the last step of the last lesson ends the course", async () => {
    const last = LESSONS.at(-1);
    const records = LESSONS.map(({ id, steps }) => [
      id,
      { stepsDone: steps.length, status: "done", updatedAt: 0 },
    ]);
    await open("/", {
      lessons: {
        ...Object.fromEntries(records),
        [last.id]: { stepsDone: last.steps.length - 1, status: "inProgress", updatedAt: 0 },
      },
    });
    await press("Continue");
    await passQuiz(last);
    expect(heading(`Lesson ${last.order} complete`)).toBeOnTheScreen();
    await press("Continue");
    expect(heading("End of the line")).toBeOnTheScreen();
    expect((await saved()).lessons[last.id].status).toBe("done");
    await press("Done");
    expect(text("Course 100%")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
  });

  test("a step is saved as soon as its result shows", async () => {
    const { id } = LESSONS[0];
    await open(`/lesson/${id}`, {
      lessons: { [id]: { stepsDone: 1, status: "inProgress", updatedAt: 0 } },
    });
    await submitExercise(EXERCISES[0]);
    await restart(`/lesson/${id}`);
    expect(text("Lesson 1 · Step 3 of 5")).toBeOnTheScreen();
  });
});

describe("Home", () => {
  const MIDNIGHT = new Date(2027, 0, 8).getTime();

  test.each([
    ["midnight", () => wait(2000)],
    [
      "a night in the background",
      async () => {
        await moveAppTo("background");
        jest.setSystemTime(TODAY.getTime() + DAY);
        await moveAppTo("active");
      },
    ],
  ])("shows the new day after %s", async (_event, pass) => {
    jest.setSystemTime(MIDNIGHT - 2000);
    await open("/", {
      stats: { currentStreak: 3, bestStreak: 3, lastActiveDate: "2027-01-06" },
      cards: { arbol: card({ dueAt: MIDNIGHT }) },
    });
    expect(control("Streak: 3 days", "img")).toBeOnTheScreen();
    expect(control("Due cards: 0")).toBeOnTheScreen();
    await pass();
    expect(control("Streak: 0 days", "img")).toBeOnTheScreen();
    expect(control("Due cards: 1")).toBeOnTheScreen();
    expect(heading(withArticle(wordOfTheDay(VOCABULARY, dayNumber(TODAY) + 1)))).toBeOnTheScreen();
  });
});
