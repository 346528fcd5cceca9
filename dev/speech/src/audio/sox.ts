import { execFileSync } from "node:child_process";

import { SAMPLE_RATE } from "./signal";

const RAW = `-t f32 -r ${SAMPLE_RATE} -c 1 -`;

/** The files have no gapless header, so players keep the codec's delay. */
export const MP3_DELAY_SECONDS = 1105 / SAMPLE_RATE;

function bytesOf(samples: Float32Array): Buffer {
  return Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
}

const samplesOf = (bytes: Buffer): Float32Array => new Float32Array(Uint8Array.from(bytes).buffer);

function sox(options: string, input?: Buffer): Buffer {
  return execFileSync("sox", `-V1 -R -D ${options}`.split(" "), { input, maxBuffer: Infinity });
}

export function applyEffects(samples: Float32Array, effects: string): Float32Array {
  return samplesOf(sox(`${RAW} ${RAW} ${effects}`, bytesOf(samples)));
}

/** Raw float32 at another sample rate. */
export function resample(samples: Float32Array, rate: number): Buffer {
  return sox(`${RAW} -t f32 -r ${rate} -`, bytesOf(samples));
}

export function generate(effects: string): Float32Array {
  return samplesOf(sox(`-n ${RAW} ${effects}`));
}

/** 40 kbps constant, at the encoder's quality 2. */
export function encodeMp3(samples: Float32Array): Buffer {
  return sox(`${RAW} -t mp3 -C 40.2 -`, bytesOf(samples));
}

export function decodeMp3(mp3: Buffer): Float32Array {
  return samplesOf(sox(`-t mp3 - ${RAW}`, mp3));
}
