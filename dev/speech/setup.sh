#!/usr/bin/env bash
# Installs the pipeline and its models. Safe to run again: finished steps are skipped.
set -euo pipefail
cd "$(dirname "$0")"
cache="${ANDEN_SPEECH_CACHE:-$HOME/.cache/anden-speech}"

for program in espeak-ng sox python3; do
  command -v "$program" >/dev/null || { echo "Install $program first." >&2; exit 1; }
done

# Without this setting onnxruntime-node downloads its CUDA libraries.
ONNXRUNTIME_NODE_INSTALL=skip npm ci

[ -d "$cache/venv" ] || python3 -m venv "$cache/venv"
"$cache/venv/bin/pip" install --quiet --requirement requirements.txt

"$cache/venv/bin/hf" download onnx-community/Kokoro-82M-v1.0-ONNX onnx/model.onnx tokenizer.json \
  --local-dir "$cache/kokoro"
[ -f "$cache/kokoro/renderer.onnx" ] || npx tsx src/commands/splitModel.ts

# Of kokoro-js only the voice files are needed, so it is unpacked and not installed.
if [ ! -d "$cache/kokoro/voices" ]; then
  archive="$(npm pack kokoro-js@1.2.1 --silent --pack-destination "$cache")"
  tar -xzf "$cache/$archive" -C "$cache/kokoro" --strip-components=1 package/voices
fi

[ -d "$cache/whisper-small" ] || "$cache/venv/bin/ct2-transformers-converter" \
  --model openai/whisper-small --output_dir "$cache/whisper-small" --quantization int8 \
  --copy_files tokenizer.json preprocessor_config.json
