import { type ReactNode, useEffect, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { SoundHint } from "@/components/audio/SoundHint";
import { SpeedChip } from "@/components/audio/SpeedChip";
import { SpeedPicker } from "@/components/audio/SpeedPicker";
import { ActionCard } from "@/components/ui/ActionCard";
import { Box } from "@/components/ui/Box";
import { Button, ButtonRow, IconButton, TextButton } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { clipOf } from "@/course/clips";
import { usePlaylist } from "@/hooks/usePlaylist";
import { useProgress } from "@/hooks/useProgress";
import { useRecord } from "@/hooks/useRecord";
import { finishDialogue } from "@/rules/dialogues";
import type { Dialogue } from "@/types/content";
import type { ExerciseProps } from "@/types/exercise";

import { Bubble } from "./Bubble";
import { KeyPhrases, Scene } from "./Scene";

/** How much of the line before stays in view while the page follows the audio. */
const CONTEXT_HEIGHT = 80;

type Props = ExerciseProps & { dialogue: Dialogue; onRolePlay: () => void };

export function DialoguePage({
  dialogue,
  onRolePlay,
  onComplete,
  onFinish,
  finishLabel,
}: Props): ReactNode {
  const { strings, titleOf } = usePreferences();
  const { wide } = useLayout();
  const still = useReducedMotion();
  const record = useRecord();
  const [english, setEnglish] = useState(false);
  const [choosingSpeed, setChoosingSpeed] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef<number[]>([]);
  const [heard] = useState(() => new Set<number>());
  const { lines, speakers } = dialogue;

  function complete(): void {
    record(finishDialogue(dialogue.id, false));
    onComplete?.();
  }

  const clips = lines.map((_line, index) => clipOf.line(dialogue, index));
  const playlist = usePlaylist(clips, useProgress("settings").defaultSpeed, (index) => {
    if (heard.has(index) || heard.add(index).size < lines.length) return;
    complete();
    // The ways on are under the last line.
    scroller.current?.scrollToEnd({ animated: !still });
  });
  const { current, running } = playlist;

  useEffect(() => {
    if (running)
      scroller.current?.scrollTo({
        y: offsets.current[current] - CONTEXT_HEIGHT,
        animated: !still,
      });
  }, [current, running, still]);

  const ending = (
    <>
      <KeyPhrases dialogue={dialogue} />
      <ButtonRow>
        <Button look="onPage" label={strings.dialogues.takePart} onPress={onRolePlay} />
        <Button
          look={wide ? "onPage" : "primary"}
          label={finishLabel}
          onPress={() => {
            complete();
            onFinish();
          }}
        />
      </ButtonRow>
      <SoundHint />
    </>
  );

  return (
    <Screen
      title={titleOf(dialogue)}
      backTo="/learn/dialogues"
      aside={
        !wide && <TextButton icon="masks" label={strings.dialogues.rolePlay} onPress={onRolePlay} />
      }
      scrollRef={scroller}
      companion={
        wide && (
          <>
            <Scene dialogue={dialogue} />
            {ending}
          </>
        )
      }
      footer={
        <ActionCard
          feedback={
            choosingSpeed && <SpeedPicker speed={playlist.speed} onSelect={playlist.setSpeed} />
          }
        >
          <Box row gap={8}>
            <IconButton
              icon="translate"
              role="switch"
              aria-checked={english}
              label={strings.showEnglish}
              fill={english ? "accent" : "page"}
              tone={english ? "onFill" : "ink"}
              onPress={() => setEnglish(!english)}
            />
            <Box grow>
              <Button
                icon={running ? "pause" : "play"}
                label={running ? strings.audio.pause : strings.audio.playAll}
                onPress={playlist.toggleAll}
              />
            </Box>
            <SpeedChip speed={playlist.speed} open={choosingSpeed} onToggle={setChoosingSpeed} />
          </Box>
        </ActionCard>
      }
    >
      {!wide && <Scene dialogue={dialogue} />}
      {lines.map((line, index) => (
        <Bubble
          key={index}
          line={line}
          side={line.speaker === speakers[0] ? "left" : "right"}
          speaking={current === index}
          english={english}
          onPress={() => playlist.playOne(index)}
          onLayout={({ nativeEvent }) => (offsets.current[index] = nativeEvent.layout.y)}
        />
      ))}
      {!wide && ending}
    </Screen>
  );
}
