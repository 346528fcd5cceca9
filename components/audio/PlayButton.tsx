import { type ReactNode, useEffect, useEffectEvent } from "react";

import { IconButton } from "@/components/ui/Button";
import { SLOW_SPEED } from "@/constants/playback";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useSound } from "@/hooks/useSound";

type Props = {
  clip: string;
  /** What the clip says, for the button's label. */
  text: string;
  slow?: boolean;
  /** Speaks as soon as it appears, or is given another clip. */
  autoplay?: boolean;
  size?: number;
};

export function PlayButton({ clip, text, slow, autoplay, size }: Props): ReactNode {
  const { strings } = usePreferences();
  const sound = useSound();
  const speaking = sound.playing && sound.playback?.clip === clip;
  const play = (): void => sound.play(clip, { rate: slow ? SLOW_SPEED : 1 });
  const playUnasked = useEffectEvent(play);

  useEffect(() => {
    if (!autoplay) return undefined;
    // Making a player takes a moment, so the text is drawn first.
    const timer = setTimeout(() => playUnasked());
    return () => clearTimeout(timer);
  }, [autoplay, clip]);

  return (
    <IconButton
      icon={slow ? "slow" : "speaker"}
      label={slow ? strings.audio.playSlowly(text) : strings.audio.playText(text)}
      size={size}
      fill={speaking ? "accent" : "accentWash"}
      tone={speaking ? "onFill" : "accent"}
      onPress={play}
      keepsFocus
    />
  );
}

/** Play and slow play, side by side. */
export function PlayButtons(props: Omit<Props, "slow">): ReactNode {
  return (
    <>
      <PlayButton {...props} />
      <PlayButton clip={props.clip} text={props.text} slow />
    </>
  );
}
