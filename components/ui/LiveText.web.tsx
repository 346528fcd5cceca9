import type { ReactNode } from "react";

import type { LiveTextProps } from "./LiveText";

/** Writes to the page directly, because React's way down through the navigators is most of the cost. */
export function LiveText({ subscribe, read }: LiveTextProps): ReactNode {
  function follow(span: HTMLSpanElement): () => void {
    const text = document.createTextNode(read());
    span.replaceChildren(text);
    return subscribe(() => (text.data = read()));
  }

  return <span ref={follow} />;
}
