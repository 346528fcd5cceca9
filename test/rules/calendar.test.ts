/** @jest-environment ./test/rules/timeZoneEnvironment.js */
import { range, uniq, windowed } from "es-toolkit";

import { VOCABULARY } from "@/course/vocabulary";
import { dateKey, dayNumber } from "@/rules/calendar";
import { pointsPerDay } from "@/rules/history";
import { answerQuestion, dailyQuiz } from "@/rules/quizzes";
import { newCard, schedule } from "@/rules/scheduling";
import { visibleStreak } from "@/rules/streak";
import { wordOfTheDay } from "@/rules/words";

import { Learner } from "./Learner";

declare function setTimeZone(zone: string): void;

// In Madrid, 28 March 2027 has 23 hours and 31 October 2027 has 25.
beforeEach(() => setTimeZone("Europe/Madrid"));

/** Studies at a moment, local unless it ends in Z, and returns the streak. */
function studyAt(learner: Learner, moment: string) {
  learner.now = new Date(moment);
  learner.does(answerQuestion("quiz", "arbol", true));
  return learner.progress.stats.currentStreak;
}

test("the time zone of these tests really changes", () => {
  expect(new Date("2027-03-28T00:30").getTimezoneOffset()).toBe(-60);
  expect(new Date("2027-03-28T23:30").getTimezoneOffset()).toBe(-120);
  setTimeZone("Pacific/Honolulu");
  expect(new Date("2027-03-28T00:30").getTimezoneOffset()).toBe(600);
});

describe("the streak", () => {
  const stats = { currentStreak: 3, bestStreak: 3, lastActiveDate: "2027-01-14" };

  test("goes from 3 to 4 the next day, and back to 1 two days later, keeping the best", () => {
    const learner = new Learner({ stats });
    expect(studyAt(learner, "2027-01-15T12:00")).toBe(4);
    expect(studyAt(learner, "2027-01-17T12:00")).toBe(1);
    expect(learner.progress.stats.bestStreak).toBe(4);
  });

  test("shows until a whole day is missed, and then shows 0", () => {
    const { progress } = new Learner({ stats });
    expect(visibleStreak(progress.stats, new Date("2027-01-15T23:59:59"))).toBe(3);
    expect(visibleStreak(progress.stats, new Date("2027-01-16T00:00"))).toBe(0);
    expect(visibleStreak(new Learner().progress.stats, new Date("2027-01-16T00:00"))).toBe(0);
  });

  test.each([
    ["one long day", "2027-01-15T00:00", "2027-01-15T23:59", 1],
    ["midnight", "2027-01-15T23:59:59", "2027-01-16T00:00", 2],
    ["nearly 48 hours", "2027-01-15T00:00", "2027-01-16T23:59", 2],
    ["the new year", "2027-12-31T23:00", "2028-01-01T01:00", 2],
    ["a missed leap day", "2028-02-28T23:00", "2028-03-01T01:00", 1],
    ["the start of the short day", "2027-03-27T23:30", "2027-03-28T03:30", 2],
    ["the whole short day", "2027-03-28T00:10", "2027-03-29T00:05", 2],
    ["a missed short day", "2027-03-27T23:50", "2027-03-29T00:10", 1],
    ["both ends of the long day", "2027-10-31T00:10", "2027-10-31T23:50", 1],
    ["the long day and the next", "2027-10-31T00:10", "2027-11-01T23:50", 2],
  ])("counts calendar dates across %s", (_name, first, second, streak) => {
    const learner = new Learner();
    studyAt(learner, first);
    expect(studyAt(learner, second)).toBe(streak);
  });

  test("survives a flight west into yesterday, and counts no date twice", () => {
    const learner = new Learner({ stats });
    setTimeZone("Asia/Tokyo");
    expect(studyAt(learner, "2027-01-14T22:00Z")).toBe(4);
    setTimeZone("Pacific/Honolulu");
    expect(studyAt(learner, "2027-01-15T06:00Z")).toBe(4);
    expect(dateKey(learner.now)).toBe("2027-01-14");
    expect(visibleStreak(learner.progress.stats, learner.now)).toBe(4);
    expect(studyAt(learner, "2027-01-15T12:00")).toBe(4);
    expect(studyAt(learner, "2027-01-16T12:00")).toBe(5);
  });

  test("grows on a flight east into tomorrow", () => {
    const learner = new Learner({ stats });
    expect(studyAt(learner, "2027-01-14T18:00Z")).toBe(3);
    setTimeZone("Asia/Tokyo");
    expect(studyAt(learner, "2027-01-14T18:01Z")).toBe(4);
  });

  test("restarts when the date goes back by more than a day", () => {
    const learner = new Learner({ stats });
    expect(studyAt(learner, "2027-01-12T12:00")).toBe(1);
    expect(studyAt(learner, "2027-01-13T12:00")).toBe(2);
  });
});

describe("Word of the Day", () => {
  const cycle = range(1963).map((day) => wordOfTheDay(VOCABULARY, day));
  const zones = ["Europe/Madrid", "America/Santiago", "Pacific/Kiritimati", "Pacific/Honolulu"];

  test.each([
    ["2024-01-01", 0],
    ["2025-01-01", 366],
    ["2027-03-28", 1182],
    ["2027-03-29", 1183],
    // Santiago moves its clocks at midnight, so this date has no 00:00 there.
    ["2027-09-05", 1343],
    ["2027-10-31", 1399],
    ["2027-11-01", 1400],
  ])("%s is day %i from midnight to midnight, in any time zone", (date, day) => {
    for (const zone of zones) {
      setTimeZone(zone);
      expect(dayNumber(new Date(`${date}T00:00`))).toBe(day);
      expect(dayNumber(new Date(`${date}T23:59:59`))).toBe(day);
    }
  });

  test("follows the local date when the time zone changes", () => {
    expect(dayNumber(new Date("2024-01-11T05:00Z"))).toBe(10);
    setTimeZone("Pacific/Honolulu");
    expect(dayNumber(new Date("2024-01-11T05:00Z"))).toBe(9);
  });

  test("shows every word once in 1,963 days, and wraps in both directions", () => {
    expect(uniq(cycle)).toHaveLength(1963);
    expect(wordOfTheDay(VOCABULARY, 1963 + 5)).toBe(cycle[5]);
    expect(wordOfTheDay(VOCABULARY, -1)).toBe(cycle[1962]);
  });

  test("interleaves the categories: any week has at least five", () => {
    const categories = [...cycle, ...cycle.slice(0, 6)].map(({ categoryId }) => categoryId);
    expect(windowed(categories, 7).filter((week) => uniq(week).length < 5)).toEqual([]);
  });
});

test("the Daily Quiz is the same all through a date, anywhere, and changes at midnight", () => {
  const inMadrid = dailyQuiz(VOCABULARY, new Date("2027-10-31T00:00"));
  setTimeZone("Pacific/Honolulu");
  expect(inMadrid).toHaveLength(10);
  expect(dailyQuiz(VOCABULARY, new Date("2027-10-31T23:59"))).toEqual(inMadrid);
  expect(dailyQuiz(VOCABULARY, new Date("2027-11-01T00:00"))).not.toEqual(inMadrid);
});

describe.each([
  ["2027-03-27", "2027-03-28", "2027-03-29"],
  ["2027-10-30", "2027-10-31", "2027-11-01"],
])("when the clocks change after %s", (eve, day, dayAfter) => {
  test("a card falls due at the time of day that it was graded", () => {
    const now = new Date(`${eve}T09:00`);
    expect(new Date(schedule(newCard(now), "good", now).dueAt)).toEqual(new Date(`${day}T09:00`));
  });

  test.each(["00:10", "23:50"])("the chart at %s still has 30 different dates", (time) => {
    const dates = pointsPerDay({}, new Date(`${dayAfter}T${time}`)).map(({ date }) =>
      dateKey(date)
    );
    expect(dates).toHaveLength(30);
    expect(uniq(dates)).toEqual(dates);
    expect(dates.slice(-3)).toEqual([eve, day, dayAfter]);
  });
});
