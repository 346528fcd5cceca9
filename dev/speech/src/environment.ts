import { homedir } from "node:os";
import { join, resolve } from "node:path";

export const PIPELINE_FOLDER = resolve(import.meta.dirname, "..");
export const CONTENT_FOLDER = resolve(PIPELINE_FOLDER, "../../assets/content");
export const AUDIO_FOLDER = resolve(PIPELINE_FOLDER, "../../assets/audio");

export const CACHE_FOLDER =
  process.env.ANDEN_SPEECH_CACHE ?? join(homedir(), ".cache/anden-speech");
export const KOKORO_FOLDER = join(CACHE_FOLDER, "kokoro");

export const THREADS = Number(process.env.ANDEN_SPEECH_THREADS ?? 2);
