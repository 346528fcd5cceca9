export type Language = "es" | "en";

/** The same text in both languages. Square brackets mark the Spanish that is being taught. */
export type Bilingual = Record<Language, string>;

export type Titled = { id: string; titleEs: string; titleEn: string };
type Ordered = Titled & { order: number };

export type Category = {
  id: string;
  nameEs: string;
  nameEn: string;
  order: number;
};

export type WordType =
  | "noun"
  | "verb"
  | "adj"
  | "adv"
  | "prep"
  | "conj"
  | "pron"
  | "expr"
  | "interj";

export type Word = {
  id: string;
  categoryId: string;
  headword: string;
  wordType: WordType;
  gender?: "m" | "f" | "mf";
  plural?: boolean;
  /** Replaces the article that the gender implies: "el" for agua, "" for enero. */
  article?: string;
  typeArguable?: boolean;
  definitionEs: string;
  glossEn: string;
  /** The first marks the headword exactly as written, and doubles as the blank to fill. */
  examples: Bilingual[];
  /** Ids of three words that agree with that blank but cannot fill it. */
  distractors: string[];
  note?: Bilingual;
};

export type Vocabulary = {
  words: Word[];
  byId: Record<string, Word>;
  byCategory: Record<string, Word[]>;
  /** Groups of word ids that must never be options of one question. */
  synonyms: string[][];
};

export type Tense = "presente" | "preterito" | "imperfecto" | "futuro";
export type Person = "yo" | "tu" | "el" | "nosotros" | "vosotros" | "ellos";

export type Verb = {
  id: string;
  order: number;
  infinitive: string;
  glossEs: string;
  glossEn: string;
  kind: "regular" | "stemChanging" | "irregular";
  forms: Record<Tense, string[]>;
  irregularParts: Record<Tense, string[]>;
  patterns: Record<Tense, Bilingual>;
};

/** One of the 360 places in the conjugation tables. */
export type Cell = {
  id: string;
  verb: Verb;
  tense: Tense;
  person: Person;
  form: string;
  irregularPart: string;
};

/** The everyday word that a verb form becomes without its accent. */
export type Lookalike = { spelling: string; meaning: Bilingual };

export type Article = Ordered & {
  summary: Bilingual;
  bodyMd: Record<Language, string[]>;
  examples: Bilingual[];
};

type WrittenQuestion = { id: string; prompt: string; options: string[]; answerIndex: number };

export type GrammarQuestion = WrittenQuestion & { explanation: Bilingual };
export type GrammarTopic = Article & { questions: GrammarQuestion[] };

export type DialogueLine = Bilingual & { speaker: string };

export type Dialogue = Ordered & {
  area: "everyday" | "travel" | "work";
  register: "informal" | "formal";
  setting: Bilingual;
  speakers: string[];
  roles: Bilingual[];
  lines: DialogueLine[];
  keyPhrases: Bilingual[];
};

export type ListeningQuestion = WrittenQuestion & {
  /** The transcript sentence that proves the answer. */
  evidence: number;
  /** For each option, why it is right or why it tempts. */
  notes: Bilingual[];
};

export type Span = { start: number; end: number };
export type Timing = { duration: number; sentences: Span[]; peaks: number[] };

export type ListeningExercise = Ordered &
  Timing & {
    band: "short" | "everyday" | "full";
    setting: Bilingual;
    transcript: Bilingual[];
    questions: ListeningQuestion[];
    wordIds: string[];
    verbForms: { verb: string; tense: Tense; person: Person }[];
  };

export type StepKind = "words" | "grammar" | "verbs" | "dialogue" | "listening" | "quiz";
export type Step = { kind: StepKind; refIds: string[] };
export type Lesson = Ordered & { unitId: string; steps: Step[] };
export type Unit = Ordered & { level: "A2" | "B1" };

export type BadgeRule =
  | "lessonsDone"
  | "bestStreak"
  | "level"
  | "cardsReviewed"
  | "wordsMastered"
  | "listeningDone"
  | "listeningPerfect"
  | "listeningExams"
  | "formsTyped"
  | "accentsTyped"
  | "formsMastered"
  | "quizAnswers"
  | "grammarPerfect"
  | "rolePlays"
  | "gamesWithGold";

export type Badge = Titled & { description: Bilingual; rule: BadgeRule; target: number };
