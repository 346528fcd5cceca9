import type { Dialogue, Language } from "@/types/content";

import type { Activity } from "./activity";
import { dateKey } from "./calendar";
import { POINTS } from "./points";
import { fold } from "./text";
import { withoutLead } from "./words";

export function finishDialogue(id: string, rolePlayed: boolean): Activity {
  return ({ dialogues }, now) => {
    const before = dialogues[id] ?? { paidDates: [], rolePlayed };
    const paid = before.paidDates.includes(dateKey(now));
    // Two dates, because a flight west can bring yesterday back.
    const paidDates = paid ? before.paidDates : [...before.paidDates, dateKey(now)].slice(-2);
    return {
      kind: "dialogue",
      refId: id,
      points: paid ? 0 : POINTS.dialogue,
      changes: { dialogues: { [id]: { paidDates, rolePlayed: rolePlayed || before.rolePlayed } } },
    };
  };
}

/** Each speaker with their role, unless it only repeats their name: Camarero, un camarero. */
export function castOf(
  { speakers, roles }: Dialogue,
  language: Language
): { speaker: string; role?: string }[] {
  return speakers.map((speaker, index) => {
    const role = roles[index][language];
    return withoutLead(fold(role)) === fold(speaker) ? { speaker } : { speaker, role };
  });
}

/** Time to think of a role-play line and say it at a learner's pace. */
export function speakingMilliseconds(line: string): number {
  return 2500 + 600 * line.split(" ").length;
}
