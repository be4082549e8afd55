import { readFile } from 'node:fs/promises';

import llamaTokenizer from 'llama-tokenizer-js';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';

import { SAMPLE_RATE } from './extractSpeech.ts';

const START_TOKEN = 1;
const END_TOKEN = 2;
/** The logits have further entries, which the tokenizer cannot decode. */
const VOCABULARY_SIZE = 32_000;
/** Exceeds fast speech, in which each digit is a token; only a repetition loop reaches it. */
const MAX_TOKENS_PER_SEC = 8;
const EMPTY_CACHE_SHAPE = [0, 8, 1, 36];
const CACHE_PREFIX = 'past_key_values';

export type Recognition = {
  text: string;
  /** The geometric mean of the tokens' probabilities, from 0 to 1. */
  confidence: number;
  /** False if decoding reached the token limit before the end token. */
  isComplete: boolean;
};

export type SpeechModel = {
  /** `samples` is mono audio at SAMPLE_RATE, from -1 to 1. */
  recognizeSpeech: (samples: Float32Array) => Promise<Recognition>;
};

async function loadSession(fileName: string): Promise<InferenceSession> {
  const packageUrl = import.meta.resolve('@moonshine-ai/moonshine-js');
  const modelUrl = new URL(`./model/tiny/quantized/${fileName}`, packageUrl);
  return InferenceSession.create(await readFile(modelUrl));
}

function getOutput(outputs: InferenceSession.ReturnType, name: string): Tensor {
  const tensor = outputs[name];
  if (!tensor) throw new Error(`The speech model has no output named ${name}.`);
  return tensor;
}

function selectToken(
  logits: Float32Array,
  minToken: number,
): { token: number; logProbability: number } {
  const candidates = logits.subarray(minToken, VOCABULARY_SIZE);
  const maxLogit = candidates.reduce((max, logit) => Math.max(max, logit));
  const total = logits.reduce((sum, logit) => sum + Math.exp(logit - maxLogit), 0);
  return { token: minToken + candidates.indexOf(maxLogit), logProbability: -Math.log(total) };
}

/** Loads Moonshine Tiny, an English encoder-decoder model, and decodes greedily. */
export async function loadMoonshineModel(): Promise<SpeechModel> {
  env.wasm.numThreads = 1;
  const encoder = await loadSession('encoder_model.onnx');
  const decoder = await loadSession('decoder_model_merged.onnx');
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith(CACHE_PREFIX));

  return {
    async recognizeSpeech(samples) {
      const encoded = await encoder.run({ input_values: new Tensor(samples, [1, samples.length]) });
      const cache: Record<string, Tensor> = Object.fromEntries(
        cacheNames.map((name) => [name, new Tensor(new Float32Array(), EMPTY_CACHE_SHAPE)]),
      );
      const maxTokenCount = (samples.length / SAMPLE_RATE + 1) * MAX_TOKENS_PER_SEC;
      const tokens: number[] = [];
      let lastToken = START_TOKEN;
      let totalLogProbability = 0;

      while (lastToken !== END_TOKEN && tokens.length < maxTokenCount) {
        const isFirstStep = tokens.length === 0;
        tokens.push(lastToken);
        const outputs = await decoder.run({
          ...cache,
          input_ids: new Tensor('int64', [lastToken], [1, 1]),
          encoder_hidden_states: getOutput(encoded, 'last_hidden_state'),
          use_cache_branch: new Tensor('bool', [!isFirstStep]),
        });
        // The model often ends a short utterance before its first word, unless that is excluded.
        const { token, logProbability } = selectToken(
          getOutput(outputs, 'logits').data as Float32Array,
          isFirstStep ? END_TOKEN + 1 : END_TOKEN,
        );
        lastToken = token;
        totalLogProbability += logProbability;
        for (const name of cacheNames) {
          // Only the first step computes the cross-attention ("encoder") entries.
          if (isFirstStep || name.includes('.decoder.')) {
            cache[name] = getOutput(outputs, name.replace(CACHE_PREFIX, 'present'));
          }
        }
      }

      return {
        text: llamaTokenizer.decode(tokens),
        confidence: Math.exp(totalLogProbability / tokens.length),
        isComplete: lastToken === END_TOKEN,
      };
    },
  };
}
