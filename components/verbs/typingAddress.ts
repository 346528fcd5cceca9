import type { Href } from "expo-router";

import type { Person, Tense } from "@/types/content";
import type { TypingMode } from "@/types/progress";

export function typingAddress(params: {
  verb: string;
  tense: Tense;
  person?: Person;
  mode?: TypingMode;
}): Href {
  return { pathname: "/typing", params };
}
