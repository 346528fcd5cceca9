"""Whisper as a line server: one JSON request in, one JSON answer out.

A request holds `audio` (base64 of 16 kHz float32, at most 30 s). The answer is its transcript or,
when the request also holds `spellings`, the log-likelihood of each.
"""

import base64
import json
import sys

import numpy
from faster_whisper import WhisperModel
from faster_whisper.tokenizer import Tokenizer

SAMPLES_PER_FRAME = 160
TRANSCRIPT_FRAMES = 3000
# Scoring a given spelling works in a shorter, cheaper window than the 30 s that transcribing needs.
LIKELIHOOD_FRAMES = 800

whisper = WhisperModel(sys.argv[1], device="cpu", compute_type="int8", cpu_threads=int(sys.argv[2]))
tokenizer = Tokenizer(whisper.hf_tokenizer, True, task="transcribe", language="es")


def encode(audio, frames):
    samples = numpy.frombuffer(base64.b64decode(audio), numpy.float32)
    padded = numpy.pad(samples, (0, frames * SAMPLES_PER_FRAME - len(samples)))
    return whisper.encode(whisper.feature_extractor(padded)[:, :frames])


def transcribe(encoded):
    start = [*tokenizer.sot_sequence, tokenizer.no_timestamps]
    [result] = whisper.model.generate(encoded, [start], beam_size=1)
    return tokenizer.decode(result.sequences_ids[0]).strip()


def likelihood(encoded, spelling):
    tokens = tokenizer.encode(f" {spelling.capitalize()}.")
    [result] = whisper.model.align(encoded, tokenizer.sot_sequence, [tokens], LIKELIHOOD_FRAMES)
    return float(numpy.log(numpy.maximum(result.text_token_probs, 1e-30)).sum())


for line in sys.stdin:
    request = json.loads(line)
    if "spellings" in request:
        encoded = encode(request["audio"], LIKELIHOOD_FRAMES)
        answer = [likelihood(encoded, spelling) for spelling in request["spellings"]]
    else:
        answer = transcribe(encode(request["audio"], TRANSCRIPT_FRAMES))
    print(json.dumps(answer), flush=True)
