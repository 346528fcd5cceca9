import { readFileSync } from "node:fs";
import { join } from "node:path";

import { meanBy, memoize } from "es-toolkit";

import { KOKORO_FOLDER } from "../environment";

/** Kokoro has three Spanish voices; averaging one with another voice file gives a new speaker. */
const VOICE_FILES = {
  dora: ["ef_dora"],
  doraSara: ["ef_dora", "if_sara"],
  doraSiwis: ["ef_dora", "ff_siwis"],
  alex: ["em_alex"],
  santa: ["em_santa"],
  alexNicola: ["em_alex", "im_nicola"],
};
const STYLE_SIZE = 256;

export type Voice = keyof typeof VOICE_FILES;
export const VOICES = Object.keys(VOICE_FILES) as Voice[];

const readVoiceFile = memoize((name: string) =>
  readFileSync(join(KOKORO_FOLDER, "voices", `${name}.bin`))
);

/** A voice file holds one style for each length of utterance. */
export function styleOf(voice: Voice, phonemeCount: number): Float32Array {
  const files = VOICE_FILES[voice].map((name) => readVoiceFile(name));
  return Float32Array.from({ length: STYLE_SIZE }, (_, column) => {
    const offset = ((phonemeCount - 1) * STYLE_SIZE + column) * Float32Array.BYTES_PER_ELEMENT;
    return meanBy(files, (file) => file.readFloatLE(offset));
  });
}
