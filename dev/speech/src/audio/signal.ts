import { meanBy, range, sumBy } from "es-toolkit";

export const SAMPLE_RATE = 24000;
export const ENVELOPE_SECONDS = 0.01;

const fromDecibels = (decibels: number): number => 10 ** (decibels / 20);
const SPEECH_LEVEL = fromDecibels(-20);
const PEAK_CEILING = fromDecibels(-1.5);

export const samplesIn = (seconds: number): number => Math.round(seconds * SAMPLE_RATE);
export const secondsOf = (samples: Float32Array): number => samples.length / SAMPLE_RATE;
export const silence = (seconds: number): Float32Array => new Float32Array(samplesIn(seconds));

export function concatenate(parts: Float32Array[]): Float32Array {
  const joined = new Float32Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

export function rootMeanSquare(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length);
}

export function peakOf(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function envelopeOf(samples: Float32Array, step = samplesIn(ENVELOPE_SECONDS)): number[] {
  return range(0, samples.length, step).map((start) =>
    rootMeanSquare(samples.subarray(start, start + step))
  );
}

/** For each step of the envelope, whether it is within so many decibels of the loudest. */
export function stepsWithin(samples: Float32Array, decibels: number): boolean[] {
  const envelope = envelopeOf(samples);
  const threshold = Math.max(...envelope) * fromDecibels(-decibels);
  return envelope.map((value) => value > threshold);
}

/** Grows outwards from the loud part, which keeps a soft f or d and drops a click in the silence. */
export function trim(samples: Float32Array): Float32Array {
  const loud = stepsWithin(samples, 28);
  const audible = stepsWithin(samples, 48);
  let first = loud.indexOf(true);
  let last = loud.lastIndexOf(true);
  while (audible[first - 1] || audible[first - 2]) first--;
  while (audible[last + 1] || audible[last + 2]) last++;
  const step = samplesIn(ENVELOPE_SECONDS);
  const kept = samples.subarray(Math.max(0, first - 1) * step, (last + 2) * step);
  const fade = samplesIn(0.005);
  return kept.map((sample, index) => (sample * Math.min(fade, index, kept.length - index)) / fade);
}

/** Levels by the speech alone, since pauses would make a short clip louder than a long one. */
export function level(samples: Float32Array): Float32Array {
  const isSpeech = stepsWithin(samples, 30);
  const speech = envelopeOf(samples).filter((_, step) => isSpeech[step]);
  const speechLevel = Math.sqrt(meanBy(speech, (value) => value ** 2));
  const gain = Math.min(SPEECH_LEVEL / speechLevel, PEAK_CEILING / peakOf(samples));
  return samples.map((sample) => sample * gain);
}

export function pad(samples: Float32Array): Float32Array {
  return concatenate([silence(0.06), samples, silence(0.12)]);
}
