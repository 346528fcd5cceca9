// Splits Kokoro in two, weights unchanged, so that prosody can be edited before it becomes sound.
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import onnxProto from "onnx-proto";

import { KOKORO_FOLDER } from "../environment";
import { DURATIONS, ENERGY, FEATURES, PITCH } from "../synthesis/tensorNames";

const { GraphProto, ModelProto, TensorProto } = onnxProto.onnx;
const model = ModelProto.decode(readFileSync(join(KOKORO_FOLDER, "onnx/model.onnx")));
const whole = GraphProto.create(model.graph ?? {});

function declare(name: string): onnxProto.onnx.IValueInfoProto {
  const { INT64, FLOAT } = TensorProto.DataType;
  return { name, type: { tensorType: { elemType: name === "input_ids" ? INT64 : FLOAT } } };
}

function extract(name: string, inputs: string[], outputs: string[]): void {
  const needed = new Set(outputs);
  const nodes = [];
  for (const node of whole.node.toReversed()) {
    if (!node.output?.some((output) => needed.has(output) && !inputs.includes(output))) continue;
    nodes.unshift(node);
    node.input?.forEach((input) => needed.add(input));
  }
  const graph = {
    name,
    node: nodes,
    input: inputs.map(declare),
    output: outputs.map(declare),
    initializer: whole.initializer.filter((weights) => needed.has(weights.name ?? "")),
  };
  const part = ModelProto.encode({ ...model, graph }).finish();
  writeFileSync(join(KOKORO_FOLDER, `${name}.onnx`), part);
}

extract("planner", ["input_ids", "style", "speed"], [DURATIONS, FEATURES, PITCH, ENERGY]);
extract("renderer", [FEATURES, PITCH, ENERGY, "style"], ["waveform"]);
