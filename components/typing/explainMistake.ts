import { PRONOUNS, TENSE_NAMES } from "@/constants/conjugation";
import type { Strings } from "@/constants/strings/english";
import type { Incorrect } from "@/rules/verdict";
import type { Cell, Language } from "@/types/content";

/** "[yo], [presente]", marked as Spanish. */
export function placeOf({ person, tense }: Cell): string {
  return `[${PRONOUNS[person][0]}], [${TENSE_NAMES[tense]}]`;
}

export function explainMistake(
  { mistake }: Incorrect,
  asked: Cell,
  { typing }: Strings,
  language: Language
): string {
  const pattern = asked.verb.patterns[asked.tense][language];
  switch (mistake.kind) {
    case "otherPerson":
    case "otherTense":
    case "otherBoth":
      return typing.otherCell(mistake.cell.form, placeOf(mistake.cell), placeOf(asked));
    case "otherVerb":
      return typing.otherVerb(
        mistake.cell.form,
        mistake.cell.verb.infinitive,
        asked.verb.infinitive
      );
    case "pronoun":
      return typing.wrongPronoun(asked.form, placeOf(asked), mistake.pronoun);
    case "regularised":
      return `${typing.regularised(asked.verb.infinitive)} ${pattern}`;
    case "spelling":
      return typing.spellingChange;
    case "stemChange":
    case "letters":
      return pattern;
  }
}
