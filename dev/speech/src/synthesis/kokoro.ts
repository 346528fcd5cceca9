import { readFileSync } from "node:fs";
import { join } from "node:path";

import { memoize, once } from "es-toolkit";
import { InferenceSession, Tensor } from "onnxruntime-node";

import { KOKORO_FOLDER, THREADS } from "../environment";
import { DURATIONS, ENERGY, FEATURES, PITCH } from "./tensorNames";
import { styleOf, type Voice } from "./voices";

export const SAMPLES_PER_FRAME = 600;
const FEATURE_COUNT = 512;
/** The renderer always takes the style of a sentence of this many phonemes. */
const RENDERING_STYLE = 50;

/** 25 ms of planned speech. Pitch (Hz) and energy each have two values in a frame. */
export interface Frame {
  /** Position in the phoneme string: -1 in the opening silence, its length in the closing one. */
  position: number;
  features: Float32Array;
  pitch: number[];
  energy: number[];
}

const open = memoize((name: string) =>
  InferenceSession.create(join(KOKORO_FOLDER, `${name}.onnx`), {
    intraOpNumThreads: THREADS,
    extra: { session: { intra_op: { allow_spinning: "0" } } },
  })
);

const vocabulary = once(
  (): Record<string, number> =>
    JSON.parse(readFileSync(join(KOKORO_FOLDER, "tokenizer.json"), "utf8")).model.vocab
);

function tokensOf(phonemes: string): number[] {
  const tokens = [...phonemes].map((symbol) => {
    if (!(symbol in vocabulary())) throw new Error(`Kokoro cannot say ${symbol} in ${phonemes}`);
    return vocabulary()[symbol];
  });
  return [0, ...tokens, 0];
}

/** Decides timing, pitch and energy, which costs far less than rendering them. */
export async function plan(phonemes: string, voice: Voice, speed: number): Promise<Frame[]> {
  const tokens = tokensOf(phonemes);
  const planner = await open("planner");
  const outputs = await planner.run({
    input_ids: new Tensor("int64", tokens, [1, tokens.length]),
    style: styleTensor(voice, phonemes.length),
    speed: new Tensor("float32", [speed]),
  });
  const [durations, features, pitch, energy] = [DURATIONS, FEATURES, PITCH, ENERGY].map(
    (name) => outputs[name].data as Float32Array
  );
  const positions = [...durations].flatMap((length, token) =>
    Array.from({ length }, () => token - 1)
  );
  return positions.map((position, frame) => ({
    position,
    features: new Float32Array(FEATURE_COUNT).map(
      (_, feature) => features[feature * positions.length + frame]
    ),
    pitch: [...pitch.subarray(frame * 2, frame * 2 + 2)],
    energy: [...energy.subarray(frame * 2, frame * 2 + 2)],
  }));
}

export async function render(frames: Frame[], voice: Voice): Promise<Float32Array> {
  const count = frames.length;
  const features = new Float32Array(FEATURE_COUNT * count).map(
    (_, index) => frames[index % count].features[Math.floor(index / count)]
  );
  const curve = (values: number[]): Tensor => new Tensor("float32", values, [1, values.length]);
  const renderer = await open("renderer");
  const { waveform } = await renderer.run({
    [FEATURES]: new Tensor(features, [1, FEATURE_COUNT, count]),
    [PITCH]: curve(frames.flatMap((frame) => frame.pitch)),
    [ENERGY]: curve(frames.flatMap((frame) => frame.energy)),
    style: styleTensor(voice, RENDERING_STYLE),
  });
  return waveform.data as Float32Array;
}

function styleTensor(voice: Voice, phonemeCount: number): Tensor {
  const style = styleOf(voice, phonemeCount);
  return new Tensor(style, [1, style.length]);
}
