import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

/** Chromium reads this file each time a page opens the microphone. */
const INPUT_PATH = join(tmpdir(), `daylark-microphone-${process.pid}.wav`);
process.once('exit', () => rmSync(INPUT_PATH, { force: true }));

export const MICROPHONE_ARGS = [
  '--deny-permission-prompts',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-audio-capture=${INPUT_PATH}%noloop`,
];

/** Grants microphone access, and plays `wavFile` at the start of each later recording. */
export async function setMicrophoneInput(page: Page, wavFile: Buffer): Promise<void> {
  writeFileSync(INPUT_PATH, wavFile);
  await page.context().grantPermissions(['microphone']);
}
