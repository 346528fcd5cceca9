import { usePreferences } from "@/contexts/PreferencesContext";
import { announce } from "@/device/announce";
import { haptic } from "@/device/haptics";

/** A game has no time for a feedback card, so its verdicts are felt and read out instead. */
export function useVerdictSignal(): (correct: boolean) => void {
  const { verdicts } = usePreferences().strings;
  return (correct) => {
    const kind = correct ? "correct" : "incorrect";
    haptic(kind);
    announce(verdicts[kind]);
  };
}
