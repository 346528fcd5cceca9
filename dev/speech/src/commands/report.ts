// Prints the figures of docs/recordings.md from the manifest. Needs no model.
import { countBy, sumBy } from "es-toolkit";

import { KINDS } from "../catalogue";
import type { Verdict } from "../checking/judge";
import { wordsOf } from "../checking/spelling";
import { entriesOf, readManifest, type Entry } from "../manifest";

const wordCount = ({ clip }: Entry): number => wordsOf(clip.text).length;

function printRate(
  name: string,
  entries: Entry[],
  total: number,
  count: (verdict: Verdict) => number
): void {
  if (total === 0) return;
  const share = (part: number): string =>
    `${part} of ${total} (${((100 * part) / total).toFixed(1)}%)`;
  const first = sumBy(entries, (entry) => count(entry.firstVerdict ?? entry.verdict));
  const final = sumBy(entries, (entry) => count(entry.verdict));
  console.log(`  ${name}: first take ${share(first)}, final ${share(final)}`);
}

function printAnnouncement(entry: Entry): void {
  const { clip, recipe, timing, verdict } = entry;
  if (!timing) return;
  const seconds = timing.sentences[timing.sentences.length - 1].end - timing.sentences[0].start;
  const pace = Math.round((60 * wordCount(entry)) / seconds);
  const error = ((100 * verdict.errors) / wordCount(entry)).toFixed(1);
  console.log(`  ${clip.id}: ${recipe.voice}, ${pace} words a minute, ${error}% word error`);
}

for (const kind of KINDS) {
  const entries = entriesOf(readManifest(kind));
  console.log(kind, JSON.stringify(countBy(entries, ({ recipe }) => recipe.voice)));
  if (kind === "listening" || kind === "dialogues") {
    printRate("word errors", entries, sumBy(entries, wordCount), ({ errors }) => errors);
  } else {
    const paired = entries.filter(({ verdict }) => verdict.stressOdds !== undefined);
    printRate("recognised", entries, entries.length, ({ passed }) => Number(passed));
    printRate("stress", paired, paired.length, ({ stressOdds = 0 }) => Number(stressOdds > 0));
  }
  entries.forEach(printAnnouncement);
  for (const { clip, verdict } of entries) {
    const { passed, ...reasons } = verdict;
    if (!passed)
      console.log(`  failed ${clip.id} ${JSON.stringify({ text: clip.text, ...reasons })}`);
  }
}
