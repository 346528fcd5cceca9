import type { ReactNode } from "react";

import type { LayerProps } from "./Layer";

/** Writes to the page directly, as LiveText does. The page's style sheet does the hiding. */
export function Layer({ subscribe, isShown, children }: LayerProps): ReactNode {
  function follow(layer: HTMLDivElement): () => void {
    function mark(): void {
      layer.setAttribute("data-layer", isShown() ? "shown" : "hidden");
      layer.setAttribute("aria-hidden", String(!isShown()));
    }
    mark();
    return subscribe(mark);
  }

  return (
    <div ref={follow} data-layer="">
      {children}
    </div>
  );
}
