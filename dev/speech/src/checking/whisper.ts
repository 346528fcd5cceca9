import { spawn } from "node:child_process";
import { join } from "node:path";
import { createInterface } from "node:readline";

import { resample } from "../audio/sox";
import { CACHE_FOLDER, PIPELINE_FOLDER, THREADS } from "../environment";

interface Server {
  requests: NodeJS.WritableStream;
  answers: AsyncIterator<string>;
}

function start(): Server {
  const child = spawn(
    join(CACHE_FOLDER, "venv/bin/python"),
    [join(PIPELINE_FOLDER, "recognise.py"), join(CACHE_FOLDER, "whisper-small"), String(THREADS)],
    { stdio: ["pipe", "pipe", "inherit"], env: { ...process.env, OPENBLAS_NUM_THREADS: "1" } }
  );
  return { requests: child.stdin, answers: createInterface(child.stdout)[Symbol.asyncIterator]() };
}

let server: Server | undefined;

async function ask<Answer>(samples: Float32Array, spellings?: string[]): Promise<Answer> {
  server ??= start();
  const audio = resample(samples, 16000).toString("base64");
  server.requests.write(`${JSON.stringify({ audio, spellings })}\n`);
  const answer = await server.answers.next();
  if (answer.done) throw new Error("The recogniser stopped. Has `npm run setup` been run?");
  return JSON.parse(answer.value);
}

export const transcribe = (samples: Float32Array): Promise<string> => ask<string>(samples);

/** The log odds that the sound is this spelling and not its differently stressed rival. */
export async function oddsOf(
  samples: Float32Array,
  spelling: string,
  rival: string
): Promise<number> {
  const [own, other] = await ask<number[]>(samples, [spelling, rival]);
  return own - other;
}

export function stopWhisper(): void {
  server?.requests.end();
  server = undefined;
}
