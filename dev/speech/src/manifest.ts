// What each committed clip was made from and how it fared: one file a kind, one line a clip.
import { createHash } from "node:crypto";
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { sortBy } from "es-toolkit";

import { recipesFor } from "./casting";
import type { Clip, Kind } from "./catalogue";
import type { Verdict } from "./checking/judge";
import { AUDIO_FOLDER, PIPELINE_FOLDER } from "./environment";
import { phonemesOf } from "./synthesis/phonemes";
import type { Recipe } from "./synthesis/speak";
import type { Timing } from "./takes/take";

/** Raise this after changing how sound is made, and every clip is recorded again. */
const METHOD_VERSION = 1;

export interface Entry {
  clip: Clip;
  recipe: Recipe;
  fingerprint: string;
  fileHash: string;
  /** Index of the kept take among the clip's recipes. */
  keptTake: number;
  takesTried: number;
  verdict: Verdict;
  /** Present once a retake has replaced the first take. */
  firstVerdict?: Verdict;
  timing?: Timing;
}
export type Manifest = Map<string, Entry>;

const manifestPath = (kind: Kind): string => join(PIPELINE_FOLDER, "manifest", `${kind}.jsonl`);
export const audioPath = (id: string): string => join(AUDIO_FOLDER, `${id}.mp3`);

export function hashOf(data: string | Buffer): string {
  return createHash("sha256").update(data).digest("hex").slice(0, 12);
}

export function fingerprintOf(clip: Clip, take: number): string {
  const recipe = recipesFor(clip)[take];
  return hashOf(JSON.stringify([METHOD_VERSION, clip, phonemesOf(clip.text), recipe]));
}

export function isCurrent(entry: Entry, clip: Clip): boolean {
  const path = audioPath(clip.id);
  return (
    entry.fingerprint === fingerprintOf(clip, entry.keptTake) &&
    existsSync(path) &&
    entry.fileHash === hashOf(readFileSync(path))
  );
}

export function readManifest(kind: Kind): Manifest {
  if (!existsSync(manifestPath(kind))) return new Map();
  const lines = readFileSync(manifestPath(kind), "utf8").split("\n").filter(Boolean);
  const entries = lines.map((line): Entry => JSON.parse(line));
  return new Map(entries.map((entry) => [entry.clip.id, entry]));
}

export const entriesOf = (manifest: Manifest): Entry[] =>
  sortBy([...manifest.values()], [(entry) => entry.clip.id]);

export function writeManifest(kind: Kind, manifest: Manifest): void {
  const lines = entriesOf(manifest).map((entry) => `${JSON.stringify(entry)}\n`);
  // A run may be stopped at any moment, and half a manifest would lose hours of work.
  const draft = `${manifestPath(kind)}.draft`;
  writeFileSync(draft, lines.join(""));
  renameSync(draft, manifestPath(kind));
}
