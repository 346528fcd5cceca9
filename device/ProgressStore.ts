import { applyChanges, mergeChanges, NEW_PROGRESS } from "@/rules/changes";
import type { Changes, Progress } from "@/types/progress";

import { loadRecords, saveRecords } from "./records";
import { Signal } from "./Signal";
import type { Storage } from "./storage";
import type { StoredRecord } from "./storedFormat";

export type Update = (progress: Progress, now: Date) => Changes;

export type StorageFault = "readFailed" | "writeFailed" | "newer";

export type Snapshot = {
  progress: Progress;
  /** The moment that due cards, the streak and today's quiz are judged by. */
  now: Date;
  /** False until the first read has ended, well or badly. */
  ready: boolean;
  fault?: StorageFault;
  damaged: boolean;
};

/** A card made while the deck could not be read must not replace the one with the word's history. */
function sparingCards(saved: Progress, changes: Changes): Changes {
  if (!changes.cards) return changes;
  const added = Object.entries(changes.cards).filter(([wordId]) => !saved.cards[wordId]);
  return { ...changes, cards: Object.fromEntries(added) };
}

/** Holds the learner's progress in memory and keeps storage in step, one save at a time. */
export class ProgressStore {
  private snapshot: Snapshot = {
    progress: NEW_PROGRESS,
    now: new Date(),
    ready: false,
    damaged: false,
  };
  private readonly changed = new Signal();
  private queue = Promise.resolve();
  /** Until a read succeeds nothing is written: updates wait here to be replayed on what it finds. */
  private waiting?: ((progress: Progress) => Changes)[] = [];
  /** The rows that may not be on their pages yet. */
  private journal: StoredRecord = { rows: {} };
  private unsaved = false;

  constructor(private readonly storage: Storage) {}

  getSnapshot = (): Snapshot => this.snapshot;

  subscribe = this.changed.subscribe;

  update = (update: Update): void => {
    const now = new Date();
    this.waiting?.push((progress) => update(progress, now));
    const { progress } = this.snapshot;
    this.publish({ progress: this.apply(progress, update(progress, now)), now });
    void this.sync();
  };

  reset = (): void => {
    this.waiting = undefined;
    this.journal = { rows: { stats: NEW_PROGRESS.stats }, reset: true };
    this.unsaved = true;
    this.publish({ progress: NEW_PROGRESS, damaged: false });
    void this.sync();
  };

  tick = (): void => this.publish({ now: new Date() });

  dismissDamage = (): void => this.publish({ damaged: false });

  /** Reads if that has yet to succeed, then saves what is unsaved. Also serves as Retry. */
  sync = (): Promise<void> => {
    this.queue = this.queue.then(async () => {
      const fault = (await this.read()) ?? (await this.write());
      if (fault !== this.snapshot.fault || !this.snapshot.ready)
        this.publish({ fault, ready: true });
    });
    return this.queue;
  };

  private apply(progress: Progress, changes: Changes): Progress {
    this.journal = { ...this.journal, rows: mergeChanges(this.journal.rows, changes) };
    this.unsaved = true;
    return applyChanges(progress, changes);
  }

  private async read(): Promise<StorageFault | undefined> {
    if (!this.waiting) return undefined;
    const loaded = await loadRecords(this.storage).catch(() => "readFailed" as const);
    // A reset during the read outranks whatever it found.
    if (!this.waiting) return undefined;
    if (typeof loaded === "string") return loaded;

    this.journal = loaded.journal;
    // A reset that was cut off has yet to delete the old records.
    if (loaded.journal.reset) this.unsaved = true;
    let { progress } = loaded;
    for (const update of this.waiting) {
      progress = this.apply(progress, sparingCards(loaded.progress, update(progress)));
    }
    this.waiting = undefined;
    this.publish({ progress, damaged: loaded.damaged });
    return undefined;
  }

  private async write(): Promise<StorageFault | undefined> {
    if (!this.unsaved) return undefined;
    const { journal } = this;
    try {
      await saveRecords(this.storage, this.snapshot.progress, journal);
    } catch {
      return "writeFailed";
    }
    if (journal === this.journal) {
      this.journal = { rows: {} };
      this.unsaved = false;
    }
    return undefined;
  }

  private publish(change: Partial<Snapshot>): void {
    this.snapshot = { ...this.snapshot, ...change };
    this.changed.notify();
  }
}
