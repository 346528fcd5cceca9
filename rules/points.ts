export const POINTS = {
  reviewCard: 2,
  /** A right answer in a quiz, a grammar check or a listening exercise. */
  answer: 5,
  typedForm: 3,
  wordSet: 5,
  guide: 5,
  dialogue: 10,
  lesson: 50,
};

export function gamePoints(score: number): number {
  return Math.floor(score / 10);
}
