// Brings the recordings of the given kinds (all by default) up to date with the content.
import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";

import { chunk, groupBy, sortBy } from "es-toolkit";
import { array, parse, picklist } from "valibot";

import { recipesFor } from "../casting";
import { clipsOf, KINDS, type Clip, type Kind } from "../catalogue";
import { isBetter, judge, type Verdict } from "../checking/judge";
import { stopWhisper } from "../checking/whisper";
import {
  audioPath,
  entriesOf,
  fingerprintOf,
  hashOf,
  isCurrent,
  readManifest,
  writeManifest,
  type Manifest,
} from "../manifest";
import { publish } from "../publish";
import { takeAnnouncement } from "../takes/announcement";
import { takePlain } from "../takes/plain";
import type { Take } from "../takes/take";

const CLIPS_PER_BATCH = 100;

function currentManifest(kind: Kind, clips: Clip[]): Manifest {
  const saved = readManifest(kind);
  const current: Manifest = new Map();
  for (const clip of clips) {
    const entry = saved.get(clip.id);
    if (entry && isCurrent(entry, clip)) current.set(clip.id, entry);
  }
  return current;
}

function batchesOf(kind: Kind, clips: Clip[], attempt: number): Clip[][] {
  // In the order of a verb table, the recogniser could guess each form from the one before.
  const shuffled = sortBy(clips, [(clip) => hashOf(`${attempt} ${clip.id}`)]);
  const byRecipe = groupBy(shuffled, (clip) => JSON.stringify(recipesFor(clip)[attempt]));
  const size = kind === "listening" ? 1 : CLIPS_PER_BATCH;
  return Object.values(byRecipe).flatMap((group) => chunk(group, size));
}

async function makeTakes(batch: Clip[], attempt: number): Promise<Take[]> {
  const [first] = batch;
  const recipe = recipesFor(first)[attempt];
  if (first.kind === "listening") return [await takeAnnouncement(first, recipe)];
  return takePlain(batch, recipe);
}

function keepIfBetter(manifest: Manifest, take: Take, verdict: Verdict, attempt: number): void {
  const { clip, recipe, mp3, timing } = take;
  const kept = manifest.get(clip.id);
  if (kept && !isBetter(verdict, kept.verdict)) {
    manifest.set(clip.id, { ...kept, takesTried: attempt + 1 });
    return;
  }
  mkdirSync(dirname(audioPath(clip.id)), { recursive: true });
  writeFileSync(audioPath(clip.id), mp3);
  manifest.set(clip.id, {
    clip,
    recipe,
    fingerprint: fingerprintOf(clip, attempt),
    fileHash: hashOf(mp3),
    keptTake: attempt,
    takesTried: attempt + 1,
    verdict,
    firstVerdict: kept?.firstVerdict ?? kept?.verdict,
    timing,
  });
}

async function record(kind: Kind): Promise<void> {
  const clips = clipsOf(kind);
  const manifest = currentManifest(kind, clips);
  for (const attempt of recipesFor(clips[0]).keys()) {
    const due = clips.filter(({ id }) => {
      const entry = manifest.get(id);
      return !entry || (!entry.verdict.passed && entry.takesTried === attempt);
    });
    let done = 0;
    let passed = 0;
    for (const batch of batchesOf(kind, due, attempt)) {
      const takes = await makeTakes(batch, attempt);
      const verdicts = await judge(takes);
      takes.forEach((take, index) => keepIfBetter(manifest, take, verdicts[index], attempt));
      writeManifest(kind, manifest);
      done += batch.length;
      passed += verdicts.filter((verdict) => verdict.passed).length;
      console.log(`${kind}, take ${attempt + 1}: ${done} of ${due.length} made, ${passed} passed`);
    }
  }
  writeManifest(kind, manifest);
  publish(kind, entriesOf(manifest));
  console.log(`${kind}: ${clips.length} clips are up to date`);
}

const chosen = parse(array(picklist(KINDS)), process.argv.slice(2));
for (const kind of chosen.length > 0 ? chosen : KINDS) await record(kind);
stopWhisper();
