import type { ReactNode } from "react";

import type { LiveTextProps } from "./LiveText";

/** Writes to the page directly, because React's way down through the navigators is most of the cost. */
export function LiveText({ subscribe, read }: LiveTextProps): ReactNode {
  function follow(span: HTMLSpanElement): () => void {
    let shown = read();
    const text = document.createTextNode(shown);
    span.replaceChildren(text);
    return subscribe(() => {
      const newest = read();
      if (newest !== shown) text.data = shown = newest;
    });
  }

  return <span ref={follow} />;
}
