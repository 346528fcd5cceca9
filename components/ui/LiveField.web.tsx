import { type ReactNode, useLayoutEffect } from "react";

import type { LiveFieldProps } from "./LiveField";
import { TextField } from "./TextField";

const TYPING_EVENTS = ["keydown", "keypress", "textInput", "input"];

/** Takes each keystroke before React, which would search every ancestor for handlers eight times. */
export function LiveField({ ref, onChangeText, ...props }: LiveFieldProps): ReactNode {
  useLayoutEffect(() => {
    const field = ref.current as unknown as HTMLInputElement;

    function take(event: Event): void {
      // Enter goes on to the field's own handler, which puts the keyboard away.
      if (event.target !== field || (event as KeyboardEvent).key === "Enter") return;
      event.stopPropagation();
      if (event.type === "input") onChangeText(field.value);
    }

    TYPING_EVENTS.forEach((type) => addEventListener(type, take, true));
    return () => TYPING_EVENTS.forEach((type) => removeEventListener(type, take, true));
  }, [ref, onChangeText]);

  return <TextField ref={ref} {...props} />;
}
