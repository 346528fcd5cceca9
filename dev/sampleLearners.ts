import { subDays } from "date-fns/subDays";
import { chunk, compact } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";

import { BADGES } from "@/course/badges";
import { DIALOGUES } from "@/course/dialogues";
import { TOPICS } from "@/course/grammar";
import { deckOf, LESSONS } from "@/course/lessons";
import { EXERCISES } from "@/course/listening";
import { getById } from "@/course/lookup";
import { CELLS } from "@/course/verbs";
import { saveRecords } from "@/device/records";
import { type Activity, settleActivity } from "@/rules/activity";
import { dateKey } from "@/rules/calendar";
import { applyChanges, mergeChanges, NEW_PROGRESS } from "@/rules/changes";
import { dueBy, gradeCard } from "@/rules/deck";
import { finishDialogue } from "@/rules/dialogues";
import { finishGame, GAMES } from "@/rules/games/topScores";
import { answerCheck, readGuide } from "@/rules/grammar";
import { finishStep, pendingLesson, stepsDoneOf } from "@/rules/lessons";
import { newAttempt, submitAttempt, withHeard } from "@/rules/listening";
import { typeForm } from "@/rules/mastery";
import { answerDaily, answerQuestion, QUIZ_LENGTH } from "@/rules/quizzes";
import { seededRandom } from "@/rules/random";
import type { Grade } from "@/rules/scheduling";
import { pickCells, TYPING_ROUND_SIZE } from "@/rules/typingRound";
import { MemoryStorage } from "@/test/stand-ins/MemoryStorage";
import type { Cell, ListeningExercise, Step } from "@/types/content";
import type { Game, Progress } from "@/types/progress";

const FIVE_WEEKS = 35;
const DAYS_MISSED = [30, 24, 23, 17, 12];
const TEN_YEARS = 3653;
const ANSWERS_A_DAY = 200;
const FORMS_A_VERB = 24;
const CELLS_BY_VERB = chunk(CELLS, FORMS_A_VERB);

const PASSING_GRADES: Grade[] = ["hard", "good", "good", "good", "good", "easy", "easy"];
const PAR: Record<Game, number> = { match: 110, speed: 160, shootout: 190, builder: 120 };

/** Studies through the app's own rules, getting `accuracy` per cent of the answers right. */
class Learner {
  progress = NEW_PROGRESS;
  now = new Date(0);
  accuracy = 85;
  readonly random = seededRandom(1963);
  private idsUsed = 0;

  pick<Item>(items: Item[]): Item {
    return items[this.random(items.length)];
  }

  /** Takes the next step of the course, if one is left. */
  study(): void {
    const lesson = pendingLesson(LESSONS, this.progress.lessons);
    if (!lesson) return;
    const index = stepsDoneOf(lesson, this.progress.lessons);
    this.workThrough(lesson.steps[index]);
    this.settle(finishStep(lesson, index));
  }

  /** Gives the number of cards graded. */
  review(limit: number): number {
    const due = dueBy(deckOf(this.progress.cards), this.now).slice(0, limit);
    const grade = (): Grade => (this.knows() ? this.pick(PASSING_GRADES) : "again");
    this.settleTogether(due.map((card) => gradeCard(card, grade())));
    return due.length;
  }

  quiz(length: number): void {
    const answer = (): Activity => answerQuestion("quiz", "quick", this.knows());
    this.settleTogether(Array.from({ length }, answer));
  }

  takeDailyQuiz(): void {
    for (let position = 0; position < QUIZ_LENGTH; position += 1) {
      this.settle(answerDaily(dateKey(this.now), position, this.knows()));
    }
  }

  type(cells: Cell[]): void {
    this.settleTogether(cells.map((cell) => typeForm(cell, this.knows(), false)));
  }

  listen(exercise: ListeningExercise): void {
    const answers = Object.fromEntries(
      exercise.questions.map(({ id, answerIndex, options }) => [
        id,
        this.knows() ? answerIndex : (answerIndex + 1) % options.length,
      ])
    );
    const heard = withHeard(newAttempt(0), this.pick([2, 3, 4]) * exercise.duration, 1);
    this.settle(submitAttempt(exercise, { ...heard, answers }));
  }

  rehearse(dialogueId: string): void {
    this.settle(finishDialogue(dialogueId, this.knows()));
  }

  play(game: Game): void {
    const score = (PAR[game] * (this.accuracy - 20 + this.random(60))) / 100;
    const unit = game === "speed" ? 10 : 1;
    this.settle(finishGame(game, unit * Math.round(score / unit), this.nextId()));
  }

  private workThrough({ kind, refIds: [id, tense] }: Step): void {
    if (kind === "quiz") this.quiz(QUIZ_LENGTH);
    if (kind === "dialogue") this.rehearse(id);
    if (kind === "listening") this.listen(getById(EXERCISES, id));
    if (kind === "verbs" && !tense) this.settle(readGuide(id));
    if (kind === "verbs") {
      this.type(CELLS.filter((cell) => cell.verb.id === id && cell.tense === tense));
    }
    if (kind === "grammar") {
      const topic = getById(TOPICS, id);
      const results = topic.questions.map(() => this.knows());
      for (const index of results.keys()) {
        this.settle(answerCheck(topic, results.slice(0, index + 1)));
      }
    }
  }

  private knows(): boolean {
    return this.random(100) < this.accuracy;
  }

  /** As long as a real uuid, so that stored sizes are true. */
  private nextId(): string {
    this.idsUsed += 1;
    return `00000000-0000-4000-8000-${String(this.idsUsed).padStart(12, "0")}`;
  }

  private settle(activity: Activity): void {
    const occasion = { id: this.nextId(), now: this.now, badges: BADGES };
    this.progress = applyChanges(this.progress, settleActivity(this.progress, activity, occasion));
  }

  /** Answers of one kind that share no row leave the same totals either way, and this is far faster. */
  private settleTogether(activities: Activity[]): void {
    if (activities.length === 0) return;
    this.settle((progress, now) => {
      const outcomes = activities.map((activity) => activity(progress, now));
      return {
        ...outcomes[0],
        points: sumBy(outcomes, ({ points }) => points),
        correct: sumBy(outcomes, ({ correct = 0 }) => correct),
        total: sumBy(outcomes, ({ total = 0 }) => total),
        changes: mergeChanges(...compact(outcomes.map(({ changes }) => changes))),
      };
    });
  }
}

function fiveWeeks(now: Date): Progress {
  const learner = new Learner();
  for (let daysAgo = FIVE_WEEKS; daysAgo > 0; daysAgo -= 1) {
    if (DAYS_MISSED.includes(daysAgo)) continue;
    learner.now = subDays(now, daysAgo);
    learner.accuracy = 88 - daysAgo / 2;
    for (let steps = 1 + learner.random(3); steps > 0; steps -= 1) learner.study();
    learner.review(learner.pick([20, 40, 60]));
    if (learner.random(3) > 0) learner.takeDailyQuiz();
    if (learner.random(4) > 0) learner.play(GAMES[daysAgo % GAMES.length]);

    const { forms } = learner.progress;
    const pool = CELLS.filter(({ id }) => forms[id]);
    const size = Math.min(pool.length, TYPING_ROUND_SIZE);
    if (daysAgo % 2 === 1) learner.type(pickCells({ pool, size }, forms, learner.random));
    if (daysAgo % 3 === 1) learner.listen(EXERCISES[Math.floor((FIVE_WEEKS - daysAgo) / 4)]);
  }

  learner.now = now;
  const halfWay = ({ lessons }: Progress): boolean =>
    LESSONS.some((lesson) => stepsDoneOf(lesson, lessons) === Math.floor(lesson.steps.length / 2));
  do learner.study();
  while (!halfWay(learner.progress));
  return learner.progress;
}

/** Cards and forms are practised weekly, since copying their tables is what takes the time. */
function tenYears(now: Date): Progress {
  const learner = new Learner();
  for (let daysAgo = TEN_YEARS; daysAgo > 0; daysAgo -= 1) {
    learner.now = subDays(now, daysAgo);
    learner.study();
    let answersLeft = ANSWERS_A_DAY;
    if (daysAgo % 7 === 2) {
      learner.type(learner.pick(CELLS_BY_VERB));
      answersLeft -= FORMS_A_VERB + learner.review(Infinity);
      learner.listen(learner.pick(EXERCISES));
      learner.rehearse(learner.pick(DIALOGUES).id);
      learner.play(learner.pick(GAMES));
    }
    if (daysAgo <= FIVE_WEEKS) learner.takeDailyQuiz();
    learner.quiz(Math.max(0, answersLeft));
  }
  return learner.progress;
}

/** A learner whose history ends at `now`. The same arguments always give the same progress. */
export function sampleLearner(name: "weeks" | "tenYears", now: Date): Progress {
  return name === "weeks" ? fiveWeeks(now) : tenYears(now);
}

/** The keys and values that the app's own save leaves for this progress. */
export async function storedValues(progress: Progress): Promise<Record<string, string>> {
  const storage = new MemoryStorage();
  await saveRecords(storage, progress, { rows: progress, reset: true });
  return Object.fromEntries(storage.values);
}
