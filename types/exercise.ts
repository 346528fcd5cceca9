/** What an exercise takes from its host, which is either its own route or a lesson. */
export type ExerciseProps = {
  /** The work is done and can be saved, though its result is still on screen. */
  onComplete?: () => void;
  /** The learner moves on from the result. */
  onFinish: () => void;
  finishLabel: string;
};
