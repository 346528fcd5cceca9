// When one of these fails after a content edit: npm --prefix dev/speech run record
import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";

interface Spoken {
  id: string;
  text: string;
  gender?: string;
  band?: string;
  scene?: string;
}
interface Timing {
  duration: number;
  sentences: { start: number; end: number }[];
  peaks: number[];
}
interface Entry {
  clip: Spoken;
  fileHash: string;
  verdict: { passed: boolean; errors: number; defect?: string };
  timing?: Timing;
}
interface Exercise {
  id: string;
  band: keyof typeof WORDS_PER_MINUTE;
  scene: string;
  voice: string;
  transcript: { es: string }[];
}
interface Dialogue {
  id: string;
  speakers: string[];
  voices: string[];
  lines: { speaker: string; es: string }[];
}

const ROOT = `${__dirname}/../..`;
const CONTENT = `${ROOT}/assets/content`;
const AUDIO = `${ROOT}/assets/audio`;
const PERSONS = ["yo", "tu", "el", "nosotros", "vosotros", "ellos"];
const WORDS_PER_MINUTE = { short: 135, everyday: 150, full: 165 };
const BYTES_PER_SECOND = 40_000 / 8;

const readJson = <Content>(path: string): Content => JSON.parse(readFileSync(path, "utf8"));
const wordCount = (text: string) => text.match(/\p{L}+/gu)?.length ?? 0;
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

function readFolder<Content>(folder: string) {
  return readdirSync(`${CONTENT}/${folder}`).map((file) => ({
    path: `${folder}/${file.replace(".json", "")}`,
    content: readJson<Content>(`${CONTENT}/${folder}/${file}`),
  }));
}

function manifestOf(kind: string): Entry[] {
  const lines = readFileSync(`${ROOT}/dev/speech/manifest/${kind}.jsonl`, "utf8").trim();
  return lines.split("\n").map((line) => JSON.parse(line));
}

const exercises = readFolder<Exercise>("listening");

const SPOKEN: Record<string, Spoken[]> = {
  listening: exercises.map(({ path, content: { transcript, voice, band, scene } }) => ({
    id: path,
    text: transcript.map(({ es }) => es).join("\n"),
    gender: voice,
    band,
    scene,
  })),
  dialogues: readFolder<Dialogue>("dialogues").flatMap(({ path, content }) =>
    content.lines.map(({ speaker, es }, index) => ({
      id: `${path}/line_${index + 1}`,
      text: es,
      gender: content.voices[content.speakers.indexOf(speaker)],
    }))
  ),
  verbs: readFolder<{ forms: Record<string, string[]> }>("verbs").flatMap(({ path, content }) =>
    Object.entries(content.forms).flatMap(([tense, forms]) =>
      forms.map((text, person) => ({ id: `${path}/${tense}_${PERSONS[person]}`, text }))
    )
  ),
  lookalikes: readJson<{ spelling: string }[]>(`${CONTENT}/lookalikes.json`).map(
    ({ spelling }) => ({ id: `lookalikes/${spelling}`, text: spelling })
  ),
  words: readFolder<{ id: string; headword: string }[]>("words").flatMap(({ path, content }) =>
    content.map(({ id, headword }) => ({ id: `${path}/${id}`, text: headword }))
  ),
};

describe("the audio folder", () => {
  const files = readdirSync(AUDIO, { recursive: true, encoding: "utf8" })
    .map((path) => path.replaceAll("\\", "/"))
    .filter((path) => statSync(`${AUDIO}/${path}`).isFile() && !path.endsWith(".DS_Store"));

  it("has a clip for every spoken text, and no other", () => {
    const clips = Object.values(SPOKEN).flatMap((texts) => texts.map(({ id }) => `${id}.mp3`));
    const expected = [...clips, "listening/timings.json", "verbs/unrecognised.json"];
    expect([...files].sort()).toEqual(expected.sort());
  });

  it("uses only names that Android keeps apart", () => {
    expect(files.filter((path) => !/^[a-z0-9_/]+\.(mp3|json)$/.test(path))).toEqual([]);
    expect(new Set(files.map((path) => path.replaceAll("/", "_"))).size).toBe(files.length);
  });

  it("stays under 35 MB", () => {
    expect(sum(files.map((path) => statSync(`${AUDIO}/${path}`).size))).toBeLessThan(35e6);
  });
});

describe.each(Object.entries(SPOKEN))("the manifest of %s", (kind, texts) => {
  it("was made from today's content", () => {
    const summary = ({ id, text, gender, band, scene }: Spoken) =>
      [id, text, gender, band, scene].join(" | ");
    const recorded = manifestOf(kind).map(({ clip }) => summary(clip));
    expect(recorded.sort()).toEqual(texts.map(summary).sort());
  });

  it("describes the files that are shipped", () => {
    const changed = manifestOf(kind).filter(({ clip, fileHash }) => {
      const file = readFileSync(`${AUDIO}/${clip.id}.mp3`);
      return !createHash("sha256").update(file).digest("hex").startsWith(fileHash);
    });
    expect(changed.map(({ clip }) => clip.id)).toEqual([]);
  });

  it("holds no silent, clipped or broken take", () => {
    expect(manifestOf(kind).filter(({ verdict }) => verdict.defect)).toEqual([]);
  });
});

describe("the recogniser's results", () => {
  const wordError = (entries: Entry[]) =>
    sum(entries.map(({ verdict }) => verdict.errors)) /
    sum(entries.map(({ clip }) => wordCount(clip.text)));

  it.each(["listening", "dialogues"])("show at most 5%% word error in %s", (kind) => {
    expect(wordError(manifestOf(kind))).toBeLessThanOrEqual(0.05);
  });

  it("show at most 10% word error in any announcement", () => {
    expect(manifestOf("listening").filter((entry) => wordError([entry]) > 0.1)).toEqual([]);
  });

  it.each(["words", "verbs"])("show at least 90%% of %s recognised", (kind) => {
    const passed = manifestOf(kind).filter(({ verdict }) => verdict.passed);
    expect(passed.length / SPOKEN[kind].length).toBeGreaterThanOrEqual(0.9);
  });

  it("keep exactly the failed verb clips out of dictation", () => {
    const failed = manifestOf("verbs").filter(({ verdict }) => !verdict.passed);
    expect(readJson(`${AUDIO}/verbs/unrecognised.json`)).toEqual(failed.map(({ clip }) => clip.id));
  });
});

describe("the announcements' timings", () => {
  const timings = readJson<Record<string, Timing>>(`${AUDIO}/listening/timings.json`);

  it("are those of the recorded takes", () => {
    const recorded = manifestOf("listening").map(({ clip, timing }) => [
      clip.id.replace("listening/", ""),
      timing,
    ]);
    expect(timings).toEqual(Object.fromEntries(recorded));
  });

  it.each(exercises)("fit the transcript and the file of $path", ({ path, content }) => {
    const { duration, sentences, peaks } = timings[content.id];
    expect(duration).toBeCloseTo(statSync(`${AUDIO}/${path}.mp3`).size / BYTES_PER_SECOND, 1);

    expect(sentences).toHaveLength(content.transcript.length);
    const times = [0, ...sentences.flatMap(({ start, end }) => [start, end]), duration];
    expect(times).toEqual([...new Set(times)].sort((earlier, later) => earlier - later));

    const words = sum(content.transcript.map(({ es }) => wordCount(es)));
    const minutes = (sentences[sentences.length - 1].end - sentences[0].start) / 60;
    expect(Math.abs(words / minutes - WORDS_PER_MINUTE[content.band])).toBeLessThan(5);

    expect(peaks).toHaveLength(96);
    expect(peaks.filter((peak) => !Number.isInteger(peak) || peak < 0)).toEqual([]);
    expect(Math.max(...peaks)).toBe(100);
  });
});
