// Who says each clip: the first recipe, then the retakes in order.
import type { Clip, Gender, Scene } from "./catalogue";
import type { Recipe } from "./synthesis/speak";
import type { Voice } from "./synthesis/voices";

const WORD_RECIPES: Recipe[] = [
  { voice: "dora", speed: 0.9, method: "stressed" },
  { voice: "dora", speed: 0.8, method: "stressed" },
  { voice: "alex", speed: 0.9, method: "stressed" },
  { voice: "doraSara", speed: 0.9, method: "stressed" },
  { voice: "alex", speed: 0.8, method: "stressed" },
  { voice: "santa", speed: 0.9, method: "stressed" },
  { voice: "dora", speed: 1, method: "lifted" },
  { voice: "dora", speed: 0.9, method: "cut" },
];

/** A speaker keeps one voice through a dialogue, so a retake changes only the speed. */
const DIALOGUE_VOICES: Record<Gender, Voice> = { female: "dora", male: "alex" };
const DIALOGUE_SPEEDS = [0.9, 0.85, 0.95, 1.05];

const ANNOUNCERS: Record<Gender, Voice[]> = {
  female: ["dora", "doraSara", "doraSiwis"],
  male: ["alex", "santa", "alexNicola"],
};
const FIRST_ANNOUNCER: Record<Scene, number> = { publicAddress: 0, phone: 1, radio: 2, room: 0 };

export function recipesFor(clip: Clip): Recipe[] {
  if (clip.kind === "dialogues") {
    const voice = DIALOGUE_VOICES[clip.gender];
    return DIALOGUE_SPEEDS.map((speed) => ({ voice, speed, method: "lifted" }));
  }
  if (clip.kind === "listening") {
    const voices = ANNOUNCERS[clip.gender];
    return voices.map((_, take) => ({
      voice: voices[(FIRST_ANNOUNCER[clip.scene] + take) % voices.length],
      // Only a starting point: the band's pace decides the speed.
      speed: 0.9,
      method: "lifted",
    }));
  }
  return WORD_RECIPES;
}
