import { MemoryStorage } from "./MemoryStorage";
import { RecordingSpeaker } from "./RecordingSpeaker";

/** Seeds count up, so every run deals the same rounds. `seed` is the last one handed out. */
export function newDevice() {
  return { storage: new MemoryStorage(), speaker: new RecordingSpeaker(), seed: 0 };
}

/** What the app under test gets in place of the phone's storage, speaker and chance. */
export const device = newDevice();
