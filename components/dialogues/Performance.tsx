import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState, type ScrollView } from "react-native";

import { SoundHint } from "@/components/audio/SoundHint";
import { ActionCard } from "@/components/ui/ActionCard";
import { Box } from "@/components/ui/Box";
import { Button, ButtonRow } from "@/components/ui/Button";
import type { HeaderProps } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { Label, Text } from "@/components/ui/Text";
import { TimeBar } from "@/components/ui/TimeBar";
import { usePreferences } from "@/contexts/PreferencesContext";
import { clipOf } from "@/course/clips";
import { announce } from "@/device/announce";
import { useCountdown } from "@/hooks/useCountdown";
import { useGameClock } from "@/hooks/useGameClock";
import { useKeys } from "@/hooks/useKeys";
import { useSound } from "@/hooks/useSound";
import { speakingMilliseconds } from "@/rules/dialogues";
import type { Dialogue, DialogueLine } from "@/types/content";

import { Bubble } from "./Bubble";
import { Scene } from "./Scene";

/** The English of the learner's line, and a pause long enough to say it in Spanish. */
function Cue({ line }: { line: DialogueLine }): ReactNode {
  const { dialogues } = usePreferences().strings;
  const clock = useGameClock();
  const { fractionLeft, secondsLeft } = useCountdown(clock, 0, speakingMilliseconds(line.es));
  useEffect(() => announce(`${dialogues.yourTurn}: ${line.en}`), [dialogues, line]);
  useEffect(() => {
    const back = AppState.addEventListener(
      "change",
      (state) => state === "active" && clock.resume()
    );
    return () => back.remove();
  }, [clock]);
  return (
    <Box gap={8}>
      <Label tone="accent">{secondsLeft > 0 ? dialogues.yourTurn : dialogues.checkYourself}</Label>
      <Text size="title" lang="en">
        {line.en}
      </Text>
      <TimeBar fractionLeft={fractionLeft} />
    </Box>
  );
}

type Props = { header: HeaderProps; dialogue: Dialogue; part: string; onEnd: () => void };

/** The other speaker's lines play and move on by themselves; the learner's wait for them. */
export function Performance({ header, dialogue, part, onEnd }: Props): ReactNode {
  const { strings } = usePreferences();
  const sound = useSound();
  const scroller = useRef<ScrollView>(null);
  const [{ position, revealed }, setTurn] = useState({ position: 0, revealed: false });
  const { lines } = dialogue;
  const mine = lines[position].speaker === part;
  const hidden = mine && !revealed;

  function next(): void {
    sound.stop();
    if (position === lines.length - 1) onEnd();
    else setTurn({ position: position + 1, revealed: false });
  }

  function say(index: number): void {
    sound.play(clipOf.line(dialogue, index), {
      onEnd: index === position && !mine ? next : undefined,
    });
  }

  function reveal(): void {
    setTurn({ position, revealed: true });
    say(position);
  }

  const sayUnasked = useEffectEvent(say);
  useEffect(() => {
    if (!mine) sayUnasked(position);
  }, [mine, position]);

  useKeys((key) => (key === "Enter" ? next : key === " " && hidden && reveal));

  const showLatest = (): void => scroller.current?.scrollToEnd({ animated: false });
  return (
    <Screen
      {...header}
      aside={strings.countOf(position + 1, lines.length)}
      progress={position / lines.length}
      column
      phase={position}
      scrollRef={scroller}
      footer={
        <ActionCard
          feedback={
            hidden && (
              <Box onLayout={showLatest}>
                <Cue key={position} line={lines[position]} />
              </Box>
            )
          }
        >
          <ButtonRow>
            <Button
              look="onCard"
              label={strings.dialogues.reveal}
              disabled={!hidden}
              onPress={reveal}
            />
            <Button label={strings.next} onPress={next} />
          </ButtonRow>
        </ActionCard>
      }
    >
      <Scene dialogue={dialogue} />
      <SoundHint />
      {lines.slice(0, hidden ? position : position + 1).map((line, index) => (
        <Bubble
          key={index}
          line={line}
          side={line.speaker === part ? "right" : "left"}
          speaking={sound.playing && sound.playback?.clip === clipOf.line(dialogue, index)}
          english={line.speaker === part}
          onPress={() => say(index)}
          onLayout={showLatest}
        />
      ))}
    </Screen>
  );
}
