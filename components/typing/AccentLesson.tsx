import type { ReactNode } from "react";

import { Box } from "@/components/ui/Box";
import { Later } from "@/components/ui/Later";
import { Explanation } from "@/components/ui/Marked";
import { Chip, Pill } from "@/components/ui/Pill";
import { TOUCH_TARGET } from "@/constants/layout";
import { usePreferences } from "@/contexts/PreferencesContext";
import { clipOf } from "@/course/clips";
import { CELLS, LOOKALIKES } from "@/course/verbs";
import { usePlaylist } from "@/hooks/usePlaylist";
import { stressOf } from "@/rules/stress";
import { withoutAccents } from "@/rules/text";
import type { Almost } from "@/rules/verdict";
import type { Cell } from "@/types/content";

import { placeOf } from "./explainMistake";

type Spoken = { spelling: string; clip: string };

/** The real word that an accent's difference makes of the form, if there is one. */
function useTwin({ form }: Cell, typed: string): (Spoken & { note: string }) | undefined {
  const { strings, language } = usePreferences();
  const cell = CELLS.find((other) => other.form === typed);
  if (cell) {
    return {
      spelling: typed,
      clip: clipOf.cell(cell),
      note: strings.typing.twinCell(typed, placeOf(cell)),
    };
  }
  const lookalike = LOOKALIKES.find(({ spelling }) => spelling === withoutAccents(form));
  if (!lookalike || lookalike.spelling === form) return undefined;
  const { spelling, meaning } = lookalike;
  return {
    spelling,
    clip: clipOf.lookalike(lookalike),
    note: strings.typing.lookalike(spelling, meaning[language]),
  };
}

function Contrast({ pair }: { pair: Spoken[] }): ReactNode {
  const { strings } = usePreferences();
  const playlist = usePlaylist(pair.map(({ clip }) => clip));
  return (
    <Box wrap centred gap={6}>
      {pair.map(({ spelling }, index) => (
        <Chip
          key={spelling}
          label={spelling}
          lang="es"
          fill="page"
          on={playlist.current === index}
          keepsFocus
          onPress={() => playlist.playOne(index)}
        />
      ))}
      <Chip
        label={strings.typing.hearBoth}
        fill="accentWash"
        keepsFocus
        onPress={playlist.toggleAll}
      />
    </Box>
  );
}

/** Where the stress falls, why the accent is or is not written, and what is said without it. */
export function AccentLesson({ cell, verdict }: { cell: Cell; verdict: Almost }): ReactNode {
  const { typing } = usePreferences().strings;
  const { syllables, stressed, rule } = stressOf(cell.form);
  const twin = useTwin(cell, verdict.typed);
  const sentences = [
    verdict.fault === "wrongMark" && typing.onlyAcute,
    typing.rules[rule],
    twin?.note,
  ];

  return (
    <>
      <Box
        wrap
        centred
        gap={6}
        accessible
        role="img"
        aria-label={typing.stress(syllables.join("-"), syllables[stressed])}
      >
        {syllables.map((syllable, index) => (
          <Pill
            key={index}
            {...(index === stressed
              ? { fill: "almost", tone: "onFill", strong: true }
              : { fill: "page", tone: "muted" })}
          >
            {syllable}
          </Pill>
        ))}
      </Box>
      <Explanation centred>{sentences.filter(Boolean).join(" ")}</Explanation>
      {twin && (
        <Later height={TOUCH_TARGET}>
          <Contrast pair={[{ spelling: cell.form, clip: clipOf.cell(cell) }, twin]} />
        </Later>
      )}
    </>
  );
}
