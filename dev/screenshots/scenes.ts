import type { Page } from "@playwright/test";

import type { Strings } from "@/constants/strings/english";
import { LESSONS, WORD_IDS } from "@/course/lessons";
import type { Changes } from "@/types/progress";

/** A screen in one state: an address, and whatever a learner does there to reach that state. */
export type Scene = {
  name: string;
  address: string;
  /** Progress that the state needs, laid over the learner's own. */
  given?: Changes;
  reach?: (page: Page, strings: Strings) => Promise<unknown>;
};

function tap(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name }).last().click();
}

async function keys(page: Page, sequence: string[], times = 1): Promise<void> {
  for (let time = 0; time < times; time += 1) {
    for (const key of sequence) await page.keyboard.press(key, { delay: 30 });
  }
}

function typed(answer: string): NonNullable<Scene["reach"]> {
  return async (page) => {
    await page.getByRole("textbox").fill(answer);
    await keys(page, ["Enter"]);
  };
}

/** The first lesson at a step, and optionally every other lesson done. */
function firstLessonAt(stepsDone: number, othersDone = false): Changes {
  const done = LESSONS.map(({ id, steps }) => [
    id,
    othersDone ? { stepsDone: steps.length, status: "done", updatedAt: 0 } : null,
  ]);
  return {
    lessons: {
      ...Object.fromEntries(done),
      at_the_station: { stepsDone, status: "inProgress", updatedAt: 0 },
    },
  };
}

/** A deck of the course's first words and no others, all due at one time. */
function deck(size: number, dueAt: number): Changes {
  const card = { ease: 2.5, intervalDays: 6, repetitions: 2, lapses: 0, dueAt, createdAt: 0 };
  return {
    cards: Object.fromEntries(WORD_IDS.map((id, index) => [id, index < size ? card : null])),
  };
}

function answerTen(page: Page): Promise<void> {
  return keys(page, ["1", "Enter"], 10);
}

async function finishLesson(page: Page, strings: Strings): Promise<void> {
  await answerTen(page);
  await tap(page, strings.continue);
}

const HABLE = "/typing?verb=hablar&tense=preterito&person=yo";

export const SCENES: Scene[] = [
  { name: "home", address: "/" },
  { name: "learn", address: "/learn" },
  { name: "practice", address: "/practice" },
  { name: "progress", address: "/progress" },
  {
    name: "badges",
    address: "/progress",
    reach: (page) => page.getByRole("main").getByRole("tablist").scrollIntoViewIfNeeded(),
  },
  {
    name: "badge",
    address: "/progress",
    reach: (page, { progress }) => tap(page, progress.level(10)),
  },
  { name: "settings", address: "/settings" },
  { name: "reset", address: "/settings", reach: (page, { settings }) => tap(page, settings.reset) },
  { name: "not-found", address: "/nowhere" },
  {
    name: "save-failed",
    address: "/quiz/quick",
    reach: async (page) => {
      await page.evaluate("void (Storage.prototype.setItem = () => { throw new Error('Full'); })");
      await keys(page, ["1"]);
      await page.getByRole("alert").waitFor();
    },
  },
  {
    name: "crash",
    address: "/learn/vocabulary",
    reach: async (page, { crash }) => {
      await page.route("**/vocabulary-*.js", (route) => route.fulfill({ body: "" }));
      await page.reload();
      await page.getByText(crash.title).waitFor();
    },
  },
  { name: "listening", address: "/learn/listening" },
  {
    name: "listening-question",
    address: "/listen/platform_change",
    reach: async (page) => {
      await page.getByRole("slider").click();
      await page.getByRole("radio", { name: "A Valencia." }).click();
    },
  },
  {
    name: "listening-result",
    address: "/listen/metro_closure",
    reach: (page) => keys(page, ["1", "Enter"], 4),
  },
  {
    name: "listening-unavailable",
    address: "/listen/forecast",
    reach: async (page, strings) => {
      await page.route("**/forecast*.mp3", (route) => route.fulfill({ body: "" }));
      await keys(page, [" "]);
      await page.getByRole("button", { name: strings.retry }).waitFor();
    },
  },
  { name: "verbs", address: "/learn/verbs" },
  { name: "verb", address: "/learn/verbs/tener?tense=preterito" },
  { name: "verb-choice", address: "/learn/verbs/choose" },
  { name: "guide", address: "/learn/verbs/guide/imperativo" },
  { name: "typing", address: HABLE },
  { name: "typing-correct", address: HABLE, reach: typed("hablé") },
  { name: "typing-almost", address: HABLE, reach: typed("hable") },
  {
    name: "typing-incorrect",
    address: "/typing?verb=tener&tense=preterito&person=yo",
    reach: typed("tení"),
  },
  {
    name: "typing-summary",
    address: "/typing?verb=hablar&tense=imperfecto",
    reach: async (page, strings) => {
      while (await page.getByRole("textbox").isVisible()) {
        await typed("hablaba")(page, strings);
        await keys(page, ["Enter"]);
      }
    },
  },
  { name: "dictation", address: "/typing?verb=comer&mode=dictation" },
  { name: "vocabulary", address: "/learn/vocabulary" },
  { name: "words", address: "/learn/vocabulary/all" },
  {
    name: "search",
    address: "/learn/vocabulary",
    reach: (page) => page.getByRole("searchbox").fill("tiempo"),
  },
  {
    name: "search-empty",
    address: "/learn/vocabulary",
    reach: (page) => page.getByRole("searchbox").fill("zzz"),
  },
  { name: "word", address: "/learn/vocabulary/word/libreria" },
  { name: "review", address: "/review" },
  {
    name: "review-back",
    address: "/review",
    given: deck(3, 0),
    reach: (page) => keys(page, [" "]),
  },
  {
    name: "review-summary",
    address: "/review",
    given: deck(25, 0),
    reach: (page) => keys(page, [" ", "3"], 20),
  },
  { name: "review-caught-up", address: "/review", given: deck(3, Date.UTC(2100, 0)) },
  { name: "quiz", address: "/quiz/quick" },
  {
    name: "quiz-feedback",
    address: "/quiz/quick",
    reach: (page) => keys(page, ["1", "Enter", "1"]),
  },
  { name: "quiz-summary", address: "/quiz/quick", reach: answerTen },
  { name: "game-start", address: "/game/shootout" },
  ...["match", "speed", "shootout", "builder"].map((game): Scene => ({
    name: `game-${game}`,
    address: `/game/${game}`,
    reach: (page) => keys(page, ["Enter", "?"]),
  })),
  { name: "game-paused", address: "/game/speed", reach: (page) => keys(page, ["Enter", "Escape"]) },
  {
    name: "game-result",
    address: "/game/match",
    reach: async (page) => {
      await keys(page, ["Enter"]);
      const tiles = page.getByRole("checkbox");
      // Tries each word against each meaning until the board is clear.
      for (let turn = 0; (await tiles.count()) > 0; turn += 1) {
        await keys(page, ["123456"[turn % 6], "abcdef"[(turn + Math.floor(turn / 6)) % 6]]);
      }
    },
  },
  { name: "grammar", address: "/learn/grammar" },
  {
    name: "grammar-topic",
    address: "/learn/grammar/past_tenses",
    reach: (page) => page.getByRole("table").first().scrollIntoViewIfNeeded(),
  },
  { name: "grammar-check", address: "/check/por_para", reach: (page) => keys(page, ["1"]) },
  {
    name: "grammar-summary",
    address: "/check/por_para",
    reach: (page) => keys(page, ["1", "Enter"], 5),
  },
  { name: "dialogues", address: "/learn/dialogues" },
  {
    name: "dialogue",
    address: "/learn/dialogues/cafe",
    reach: (page) => page.getByRole("switch").click(),
  },
  { name: "role-choice", address: "/role-play/hotel" },
  {
    name: "role-play",
    address: "/role-play/cafe",
    reach: async (page, { dialogues }) => {
      await tap(page, "Marta");
      await page.getByText(dialogues.yourTurn, { exact: true }).waitFor();
    },
  },
  {
    name: "role-play-end",
    address: "/role-play/cafe",
    reach: async (page, { dialogues }) => {
      await tap(page, "Marta");
      while (await page.getByText(dialogues.finished).isHidden()) await keys(page, ["Enter"]);
    },
  },
  { name: "lessons", address: "/learn/lessons" },
  { name: "lesson-words", address: "/lesson/at_the_station" },
  { name: "lesson-table", address: "/lesson/at_the_station", given: firstLessonAt(3) },
  {
    name: "lesson-end",
    address: "/lesson/at_the_station",
    given: firstLessonAt(4),
    reach: finishLesson,
  },
  {
    name: "course-end",
    address: "/lesson/at_the_station",
    given: firstLessonAt(4, true),
    reach: (page, strings) => finishLesson(page, strings).then(() => tap(page, strings.continue)),
  },
];
