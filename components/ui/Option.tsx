import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GAP, RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import type { Language } from "@/types/content";

import { Icon } from "./Icon";
import { joinStyles } from "./joinStyles";
import { StatusMark } from "./StatusMark";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export const OPTION_LOOKS = {
  plain: { fill: "card", outline: "card" },
  chosen: { fill: "accentWash", outline: "accent" },
  correct: { fill: "correctWash", outline: "correct" },
  incorrect: { fill: "incorrectWash", outline: "incorrect" },
} as const;

export type OptionState = keyof typeof OPTION_LOOKS;

/** Once there is a reply, the right option shows as right and a wrong choice as wrong. */
export function optionState(
  index: number,
  answerIndex: number,
  reply?: { option?: number }
): OptionState {
  if (!reply) return "plain";
  if (index === answerIndex) return "correct";
  return index === reply.option ? "incorrect" : "plain";
}

/** The key that presses a control. */
export function KeyHint({ children }: { children: string | number }): ReactNode {
  return (
    useLayout().keyboard && (
      <Text size="caption" aria-hidden style={styles.key}>
        {children}
      </Text>
    )
  );
}

export function OptionMark({ state }: { state: OptionState }): ReactNode {
  const { strings } = usePreferences();
  if (state === "plain") return null;
  if (state === "chosen") return <Icon name="chosen" size={22} />;
  return <StatusMark icon={state} tone={state} label={strings.verdicts[state]} />;
}

type Props = {
  index: number;
  text: string;
  lang: Language;
  state: OptionState;
  /** A radio can be changed until it is submitted. Any other option answers at once. */
  radio?: boolean;
  disabled?: boolean;
  onChoose: (index: number) => void;
};

export function Option({ index, text, lang, state, radio, disabled, onChoose }: Props): ReactNode {
  const { short, roomy } = useLayout();
  return (
    <Touchable
      row
      gap={GAP}
      accessibilityLanguage={lang}
      style={joinStyles(styles, "option", { tight: short, roomy })}
      {...OPTION_LOOKS[state]}
      {...(radio ? { role: "radio", "aria-checked": state === "chosen" } : { keepsFocus: true })}
      disabled={disabled}
      onPress={() => onChoose(index)}
    >
      <KeyHint>{index + 1}</KeyHint>
      <Text lang={lang} size={short ? "small" : "body"} style={styles.text}>
        {text}
      </Text>
      <OptionMark state={state} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    borderWidth: 2,
    borderRadius: RADIUS.tile,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  tight: { minHeight: 44, paddingHorizontal: 12, paddingVertical: 5 },
  roomy: { flexGrow: 1, minHeight: 76 },
  text: { flex: 1 },
  key: { flexShrink: 0, minWidth: 10 },
});
