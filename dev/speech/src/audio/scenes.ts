// The sound of each place, from generated tones. Heavier reverb than this harms intelligibility.
import type { Scene } from "../catalogue";
import { concatenate, silence } from "./signal";
import { generate } from "./sox";

const bell = (hertz: number, seconds: number): Float32Array =>
  generate(`synth ${seconds} sine ${hertz} fade q 0.01 ${seconds} ${seconds - 0.02} gain -18`);

const beep = (hertz: number, seconds: number): Float32Array =>
  generate(`synth ${seconds} sine ${hertz} fade 0.01 ${seconds} 0.01 gain -22`);

export const SCENE_SOUNDS: Record<Scene, { opening: () => Float32Array; effects: string }> = {
  publicAddress: {
    opening: () => concatenate([bell(523, 0.38), bell(659, 0.38), bell(784, 0.8), silence(0.3)]),
    effects: "gain -6 highpass 220 lowpass 5500 equalizer 2200 1q 4 reverb 35 60 70 0 20 -7",
  },
  phone: {
    opening: () => concatenate([beep(425, 0.7), silence(0.5)]),
    effects: "gain -3 sinc 300-3400",
  },
  radio: {
    opening: () => {
      const pip = concatenate([beep(1000, 0.1), silence(0.35)]);
      return concatenate([pip, pip, beep(1000, 0.4), silence(0.4)]);
    },
    effects: "highpass 80 compand 0.005,0.15 6:-60,-60,-30,-26,0,-10 0 -30 0.005",
  },
  room: {
    opening: () => silence(0.3),
    effects: "gain -3 reverb 20 70 35 0 5 -10",
  },
};
