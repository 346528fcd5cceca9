import { useRoute } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import { useState } from "react";

/**
 * A key for a screen that may be prefetched. The browser's Back button does not unmount such a
 * screen but sets it aside again, with whatever was typed or scrolled on it.
 */
export function useVisitNumber(): number {
  const { key } = useRoute();
  const open = useNavigationState(({ routes }) => routes.some((route) => route.key === key));
  const [visit, setVisit] = useState({ open, number: 0 });
  if (open !== visit.open) setVisit({ open, number: visit.number + Number(!open) });
  return visit.number;
}
