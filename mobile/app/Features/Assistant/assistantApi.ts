import type { AssistantChoice, AssistantDraft } from '@daylark/core';
import type { AxiosInstance } from 'axios';

import { AUDIO_FORM_HEADERS, encodeAudioForm } from './audio/encodeAudioForm';

const DRAFTS_PATH = '/v1/assistant/drafts';
const DRAFT_TIMEOUT_MS = 20_000;

/** For speech, `text` is the latest live transcript, which is shown but not sent. */
export type AssistantInput = {
  text: string;
  wavFile?: Uint8Array;
  choiceId?: AssistantChoice['id'];
};

/** With `draftId`, `input` answers, corrects or replaces that draft. */
export async function requestDraft(
  api: AxiosInstance,
  { text, wavFile, choiceId }: AssistantInput,
  { draftId, signal }: { draftId?: string; signal: AbortSignal },
): Promise<AssistantDraft> {
  const fields = choiceId === undefined ? { draftId, text } : { draftId, choiceId };
  const response = await api.post<AssistantDraft>(
    DRAFTS_PATH,
    wavFile ? encodeAudioForm(wavFile, draftId) : fields,
    { signal, timeout: DRAFT_TIMEOUT_MS, headers: wavFile && AUDIO_FORM_HEADERS },
  );
  return response.data;
}

export async function requestTranscript(api: AxiosInstance, wavFile: Uint8Array): Promise<string> {
  const response = await api.post<{ transcript: string }>(
    '/v1/assistant/transcripts',
    encodeAudioForm(wavFile),
    { headers: AUDIO_FORM_HEADERS },
  );
  return response.data.transcript;
}

export async function fetchDraft(api: AxiosInstance, draftId: string): Promise<AssistantDraft> {
  return (await api.get<AssistantDraft>(`${DRAFTS_PATH}/${draftId}`)).data;
}

export async function resolveDraft(
  api: AxiosInstance,
  draftId: string,
  resolution: 'confirm' | 'cancel',
): Promise<void> {
  await api.post(`${DRAFTS_PATH}/${draftId}/${resolution}`, {});
}

export async function fetchUsedCount(api: AxiosInstance, signal: AbortSignal): Promise<number> {
  return (await api.get<{ usedCount: number }>('/v1/assistant/usage', { signal })).data.usedCount;
}
