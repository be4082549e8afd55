import { readFileSync } from 'node:fs';

/** The words of each WAV file here, synthesized with `flite -voice rms -t TEXT -o NAME.wav`. */
export const CLIP_TEXTS = {
  'design-meeting': 'Schedule a meeting with the design team on Thursday at ten',
  'lunch-with-sam': 'Lunch with Sam at one',
  'second-one': 'The second one',
};

export type ClipName = keyof typeof CLIP_TEXTS;

export function readClip(name: ClipName): Buffer {
  return readFileSync(new URL(`${name}.wav`, import.meta.url));
}
