import { concatenate, level, pad, silence } from "../audio/signal";
import { decodeMp3, encodeMp3 } from "../audio/sox";
import type { Clip } from "../catalogue";
import { findDefect } from "../checking/defects";
import { speak, type Recipe } from "../synthesis/speak";
import type { Take } from "./take";

const SENTENCE_PAUSE = silence(0.35);

/** The Spanish voices do not pause at a full stop, so each sentence is made by itself. */
const sentencesOf = ({ text }: Clip): string[] => text.split(/(?<=[.?!…]»?) (?=[¿¡«\p{Lu}])/u);

/** Words and dialogue lines: speech with no scene. */
export async function takePlain(clips: Clip[], recipe: Recipe): Promise<Take[]> {
  const remaining = await speak(clips.flatMap(sentencesOf), recipe);
  return clips.map((clip) => {
    const sentences = sentencesOf(clip);
    const sounds = remaining.splice(0, sentences.length);
    const parts = sounds.flatMap((sound) => [SENTENCE_PAUSE, level(sound)]).slice(1);
    const mp3 = encodeMp3(pad(concatenate(parts)));
    const utterances = [{ text: clip.text, samples: decodeMp3(mp3) }];
    return { clip, recipe, mp3, utterances, defect: findDefect(sentences, sounds) };
  });
}
