import type { Language, Tense } from "./content";

/** A local calendar date, as 2027-01-31. Moments are milliseconds since 1970. */
export type DateKey = string;

export type Table<Row> = Partial<Record<string, Row>>;

/** The level is not stored: it follows from the points. */
export type Stats = {
  totalPoints: number;
  currentStreak: number;
  bestStreak: number;
  lastActiveDate?: DateKey;
};

export type TypingMode = "conjugate" | "dictation";
export type TypingChoice = {
  verbIds: string[];
  tenses: Tense[];
  vosotros: boolean;
  mode: TypingMode;
};

export type Settings = {
  /** Absent until the learner chooses: the interface then follows the device. */
  uiLang?: Language;
  theme: "system" | "light" | "dark";
  defaultSpeed: number;
  typing?: TypingChoice;
};

export type ReviewCard = {
  ease: number;
  intervalDays: number;
  repetitions: number;
  lapses: number;
  dueAt: number;
  createdAt: number;
};

export type LessonProgress = {
  stepsDone: number;
  status: "inProgress" | "done";
  updatedAt: number;
};

export type ListeningRecord = {
  /** Absent while every attempt was made with the transcript open. */
  best?: number;
  total: number;
  examPassed: boolean;
  lastAttemptDate: DateKey;
};

/** A listening exercise that has been started and not submitted. */
export type Attempt = {
  seed: number;
  answers: Table<number>;
  heardSeconds: number;
  slowestSpeed?: number;
  readTranscript: boolean;
};

/** `run` counts right answers in a row, so 0 means that the last one was a miss. */
export type FormRecord = { run: number; accented: boolean };

export type Game = "match" | "speed" | "shootout" | "builder";
export type GameScore = { id: string; score: number; at: number };

export type ActivityKind =
  | "lesson"
  | "review"
  | "quiz"
  | "game"
  | "listening"
  | "verbPractice"
  | "grammar"
  | "dialogue";

export type Tally = { correct: number; total: number };
export type LogEntry = Tally & { kind: ActivityKind; refId?: string; points: number; at: number };
export type Totals = { points: number; answers: Partial<Record<ActivityKind, Tally>> };

export type Progress = {
  stats: Stats;
  settings: Settings;
  /** By word id. */
  cards: Table<ReviewCard>;
  lessons: Table<LessonProgress>;
  listening: Table<ListeningRecord>;
  attempts: Table<Attempt>;
  /** By cell id. */
  forms: Table<FormRecord>;
  grammar: Table<{ best: number; total: number }>;
  guides: Table<{ readAt: number }>;
  dialogues: Table<{ paidDates: DateKey[]; rolePlayed: boolean }>;
  /** By date: whether each question answered so far was right. */
  dailyQuizzes: Table<boolean[]>;
  /** By game: its top 10, best first. */
  scores: Table<GameScore[]>;
  badges: Table<{ unlockedAt: number }>;
  /** The latest activities, by uuid. */
  log: Table<LogEntry>;
  /** Older activities, summed by date and, later still, by month. */
  totals: Table<Totals>;
};

/** The rows to write in each table; null deletes a row. */
export type Changes = {
  [Name in keyof Progress]?: { [Id in keyof Progress[Name]]?: Progress[Name][Id] | null };
};

/** What an activity earned, with the records of its own that it changed. */
export type Outcome = Partial<Tally> & {
  kind: ActivityKind;
  refId?: string;
  points: number;
  changes?: Changes;
};
