import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

import type { Kind } from "./catalogue";
import { AUDIO_FOLDER } from "./environment";
import { audioPath, type Entry } from "./manifest";

function writeJson(path: string, value: unknown): void {
  writeFileSync(join(AUDIO_FOLDER, path), `${JSON.stringify(value, null, 2)}\n`);
}

/** Deletes the clips that the content no longer has, and writes the lists that the app reads. */
export function publish(kind: Kind, entries: Entry[]): void {
  const wanted = new Set(entries.map(({ clip }) => audioPath(clip.id)));
  const folder = join(AUDIO_FOLDER, kind);
  for (const file of readdirSync(folder, { recursive: true, encoding: "utf8" })) {
    if (file.endsWith(".mp3") && !wanted.has(join(folder, file))) rmSync(join(folder, file));
  }
  if (kind === "listening") {
    const timings = entries.map(({ clip, timing }) => [basename(clip.id), timing]);
    writeJson("listening/timings.json", Object.fromEntries(timings));
  }
  if (kind === "verbs") {
    const failed = entries.filter(({ verdict }) => !verdict.passed).map(({ clip }) => clip.id);
    writeJson("verbs/unrecognised.json", failed);
  }
}
