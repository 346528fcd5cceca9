// Every clip that the content calls for.
import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";

import { array, object, parse, picklist, record, string, type GenericSchema } from "valibot";

import { CONTENT_FOLDER } from "./environment";

export const KINDS = ["listening", "verbs", "lookalikes", "dialogues", "words"] as const;
const BANDS = ["short", "everyday", "full"] as const;
const SCENES = ["publicAddress", "phone", "radio", "room"] as const;
const GENDERS = ["female", "male"] as const;
const PERSONS = ["yo", "tu", "el", "nosotros", "vosotros", "ellos"];

export type Kind = (typeof KINDS)[number];
export type Band = (typeof BANDS)[number];
export type Scene = (typeof SCENES)[number];
export type Gender = (typeof GENDERS)[number];

interface Spoken {
  /** The path under assets/audio, without the extension. */
  id: string;
  text: string;
}
export interface Announcement extends Spoken {
  kind: "listening";
  sentences: string[];
  gender: Gender;
  band: Band;
  scene: Scene;
}
interface Line extends Spoken {
  kind: "dialogues";
  gender: Gender;
}
interface Word extends Spoken {
  kind: "words" | "verbs" | "lookalikes";
  /** The word that differs from this one only in stress. */
  rival?: string;
}
export type Clip = Announcement | Line | Word;

const Spanish = object({ es: string() });
const ListeningFile = object({
  band: picklist(BANDS),
  scene: picklist(SCENES),
  voice: picklist(GENDERS),
  transcript: array(Spanish),
});
const DialogueFile = object({
  speakers: array(string()),
  voices: array(picklist(GENDERS)),
  lines: array(object({ ...Spanish.entries, speaker: string() })),
});
const VerbFile = object({ forms: record(string(), array(string())) });
const WordsFile = array(object({ id: string(), headword: string() }));
const LookalikesFile = array(object({ spelling: string() }));

function read<Content>(path: string, schema: GenericSchema<Content>): Content {
  return parse(schema, JSON.parse(readFileSync(join(CONTENT_FOLDER, path), "utf8")));
}

function readFolder<Content>(
  folder: string,
  schema: GenericSchema<Content>
): { id: string; content: Content }[] {
  return readdirSync(join(CONTENT_FOLDER, folder)).map((file) => ({
    id: `${folder}/${basename(file, ".json")}`,
    content: read(join(folder, file), schema),
  }));
}

const LETTERS_ONLY = new Intl.Collator("es", { sensitivity: "base" });
const differInAccent = (one: string, other: string): boolean =>
  one !== other && LETTERS_ONLY.compare(one, other) === 0;

const lookalikes = (): Spoken[] =>
  read("lookalikes.json", LookalikesFile).map(({ spelling }) => ({
    id: `lookalikes/${spelling}`,
    text: spelling,
  }));

const verbForms = (): Spoken[] =>
  readFolder("verbs", VerbFile).flatMap(({ id, content }) =>
    Object.entries(content.forms).flatMap(([tense, forms]) =>
      forms.map((text, person) => ({ id: `${id}/${tense}_${PERSONS[person]}`, text }))
    )
  );

export function clipsOf(kind: Kind): Clip[] {
  switch (kind) {
    case "listening":
      return readFolder(kind, ListeningFile).map(({ id, content }) => {
        const { band, scene, voice, transcript } = content;
        const sentences = transcript.map(({ es }) => es);
        return { kind, id, text: sentences.join("\n"), sentences, gender: voice, band, scene };
      });
    case "dialogues":
      return readFolder(kind, DialogueFile).flatMap(({ id, content }) =>
        content.lines.map(({ speaker, es }, index) => ({
          kind,
          id: `${id}/line_${index + 1}`,
          text: es,
          gender: content.voices[content.speakers.indexOf(speaker)],
        }))
      );
    case "words":
      return readFolder(kind, WordsFile).flatMap(({ id, content }) =>
        content.map((word) => ({ kind, id: `${id}/${word.id}`, text: word.headword }))
      );
    case "verbs":
    case "lookalikes": {
      const all = [...verbForms(), ...lookalikes()];
      return all
        .filter(({ id }) => id.startsWith(kind))
        .map(({ id, text }) => {
          const rival = all.find((other) => differInAccent(other.text, text))?.text;
          return { kind, id, text, rival };
        });
    }
  }
}
