import { TOPICS } from "@/course/grammar";
import { finishDialogue, speakingMilliseconds } from "@/rules/dialogues";
import { answerCheck, readGuide } from "@/rules/grammar";

import { Learner } from "./Learner";

test("a grammar check pays each right answer, and only a finished one can raise the best", () => {
  const learner = new Learner();
  const [topic] = TOPICS;
  const take = (...results: boolean[]) =>
    results.map((_result, index) => learner.does(answerCheck(topic, results.slice(0, index + 1))));

  expect(take(true, true, true, true)).toEqual([5, 5, 5, 5]);
  expect(learner.progress.grammar).toEqual({});
  expect(take(true, false, true, false, true)).toEqual([5, 0, 5, 0, 5]);
  take(false, false, false, false, true);
  expect(learner.progress.grammar).toEqual({ [topic.id]: { best: 3, total: 5 } });
});

test("each tense guide pays 5, once ever", () => {
  const learner = new Learner();
  expect(learner.does(readGuide("condicional"))).toBe(5);
  learner.waits(1);
  expect(learner.does(readGuide("condicional"))).toBe(0);
  expect(learner.does(readGuide("perfecto"))).toBe(5);
});

describe("a dialogue", () => {
  test("pays 10 once a day, whether heard or acted", () => {
    const learner = new Learner();
    expect(learner.does(finishDialogue("cafe", false))).toBe(10);
    expect(learner.does(finishDialogue("cafe", true))).toBe(0);
    expect(learner.does(finishDialogue("hotel", true))).toBe(10);
  });

  test("pays again tomorrow, but not when a flight brings yesterday back", () => {
    const learner = new Learner();
    const paid = [0, 1, -1, 1, 1].map((days) => {
      learner.waits(days);
      return learner.does(finishDialogue("cafe", false));
    });
    expect(paid).toEqual([10, 10, 0, 0, 10]);
  });

  test("stays acted once it has been", () => {
    const learner = new Learner();
    const acted = [false, true, false].map((rolePlayed) => {
      learner.does(finishDialogue("cafe", rolePlayed));
      return learner.progress.dialogues.cafe.rolePlayed;
    });
    expect(acted).toEqual([false, true, true]);
  });

  test("leaves a longer pause for a longer line", () => {
    const short = speakingMilliseconds("Sí.");
    expect(short).toBeGreaterThan(2000);
    expect(speakingMilliseconds("Quería un billete de ida y vuelta.")).toBeGreaterThan(2 * short);
  });
});
