import { useSegments } from "expo-router";
import { type ReactNode, useState } from "react";

import { TapShield } from "@/components/ui/TapShield";

/** The second half of a double tap must not land on the screen that the first half uncovered. */
export function RouteShield(): ReactNode {
  const segments: string[] = useSegments();
  // Moving between tabs uncovers nothing under the finger.
  const place = segments[0] === "(tabs)" && segments.length <= 2 ? "tabs" : segments.join("/");
  const [first] = useState(place);
  const [moved, setMoved] = useState(false);
  if (!moved && place !== first) setMoved(true);
  return moved && <TapShield key={place} />;
}
