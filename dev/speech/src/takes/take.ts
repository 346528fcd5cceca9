import type { Clip } from "../catalogue";
import type { Utterance } from "../checking/hear";
import type { Recipe } from "../synthesis/speak";

export interface Timing {
  duration: number;
  sentences: { start: number; end: number }[];
  peaks: number[];
}

/** One attempt at a clip. */
export interface Take {
  clip: Clip;
  recipe: Recipe;
  mp3: Buffer;
  /** Decoded from the MP3, so that the checks hear what the learner will. */
  utterances: Utterance[];
  defect?: string;
  timing?: Timing;
}
