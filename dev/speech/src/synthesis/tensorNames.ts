/** The inner tensors at which Kokoro is split into a planner and a renderer. */
export const DURATIONS = "/encoder/Clip_output_0";
export const FEATURES = "/encoder/MatMul_1_output_0";
export const PITCH = "/encoder/Reshape_output_0";
export const ENERGY = "/encoder/Reshape_1_output_0";
