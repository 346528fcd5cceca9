import {
  type ReactNode,
  type Ref,
  useDeferredValue,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { StyleSheet, TextInput } from "react-native";

import { joinStyles } from "@/components/ui/joinStyles";
import { paintsOf } from "@/components/ui/sheetStyles";
import { TextField } from "@/components/ui/TextField";
import { usePreferences } from "@/contexts/PreferencesContext";
import { LONGEST_ANSWER, type Verdict } from "@/rules/verdict";

export type AnswerFieldHandle = {
  focus: () => void;
  insert: (letter: string) => void;
};

type Props = {
  ref: Ref<AnswerFieldHandle>;
  text: string;
  /** Once graded the text is frozen, but the field stays editable so that the keyboard stays up. */
  verdict?: Verdict["kind"];
  compact: boolean;
  onChange: (text: string) => void;
  onSubmit: () => void;
};

export function AnswerField({ ref, text, verdict, compact, onChange, onSubmit }: Props): ReactNode {
  const { colours, strings } = usePreferences();
  const { outlines, focusRings } = paintsOf(colours);
  const edge = verdict ?? "accent";
  const input = useRef<TextInput>(null);
  const selection = useRef({ start: 0, end: 0 });
  // The cursor is the platform's to move, except just after an accent key.
  const [placed, setPlaced] = useState<{ start: number; end: number }>();

  // An explanation is drawn first, and then gets the room that the keyboard takes.
  const explained = useDeferredValue(verdict !== undefined && verdict !== "correct");
  useLayoutEffect(() => {
    if (explained) input.current?.blur();
  }, [explained]);

  useImperativeHandle(ref, () => ({
    focus: () => input.current?.focus(),
    insert: (letter) => {
      const before = text.slice(0, selection.current.start) + letter;
      const next = before + text.slice(selection.current.end);
      if (next.length > LONGEST_ANSWER) return;
      selection.current = { start: before.length, end: before.length };
      setPlaced(selection.current);
      onChange(next);
      input.current?.focus();
    },
  }));

  return (
    <TextField
      ref={input}
      aria-label={strings.typing.answer}
      lang="es"
      size="display"
      autoFocus={!verdict}
      value={text}
      maxLength={LONGEST_ANSWER}
      selection={text === "" ? undefined : placed}
      enterKeyHint="next"
      submitBehavior="submit"
      // The web build knows only this older name for the same thing.
      blurOnSubmit={false}
      onSubmitEditing={onSubmit}
      onChangeText={(next) => {
        setPlaced(undefined);
        if (!verdict) onChange(next);
      }}
      onSelectionChange={({ nativeEvent }) => {
        selection.current = nativeEvent.selection;
        setPlaced(undefined);
      }}
      style={[joinStyles(styles, "field", { compact }), outlines[edge], focusRings[edge]]}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: 2, textAlign: "center" },
  compact: { paddingVertical: 5 },
});
