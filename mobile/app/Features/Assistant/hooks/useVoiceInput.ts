import { useApiClient } from '@Hooks/useApiClient';
import { useServices } from '@Hooks/useServices';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { requestTranscript } from '../assistantApi';
import { type CaptureResult, type ClipCapture, startClipCapture } from '../audio/startClipCapture';

export const LEVEL_HISTORY_LENGTH = 8;

type VoiceStatus = 'idle' | 'starting' | 'listening' | 'finishing';

export type VoiceInput = {
  status: VoiceStatus;
  liveTranscript: string;
  /** Recent input levels from 0 to 1, the newest first. */
  levels: SharedValue<number[]>;
  startCapture: (onEnd: (result: CaptureResult, liveTranscript: string) => void) => void;
  finishCapture: () => void;
  cancelCapture: () => void;
};

export function useVoiceInput(): VoiceInput {
  const api = useApiClient();
  const { recorder } = useServices();
  const [status, setStatus] = useState<VoiceStatus>('idle');
  const [liveTranscript, setLiveTranscript] = useState('');
  const levels = useSharedValue<number[]>([]);
  const captureRef = useRef<ClipCapture>(null);

  const cancelCapture = useCallback(() => {
    captureRef.current?.cancel();
    captureRef.current = null;
    levels.set([]);
    setStatus('idle');
    setLiveTranscript('');
  }, [levels]);

  useEffect(() => cancelCapture, [cancelCapture]);

  useEffect(() => {
    // Android also reports `background` during the permission prompt, while status is `starting`.
    if (status !== 'listening') return undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') cancelCapture();
    });
    return () => subscription.remove();
  }, [cancelCapture, status]);

  const startCapture: VoiceInput['startCapture'] = (onEnd) => {
    if (captureRef.current) return;
    let transcript = '';
    let recentLevels: number[] = [];
    const capture = startClipCapture(recorder, {
      onLevel(level) {
        recentLevels = [level, ...recentLevels].slice(0, LEVEL_HISTORY_LENGTH);
        levels.set(recentLevels);
        setStatus('listening');
      },
      async onPartialClip(wavFile) {
        // A busy server refuses partial clips first; the finished clip reports any real failure.
        transcript = (await requestTranscript(api, wavFile).catch(() => '')) || transcript;
        if (captureRef.current === capture) setLiveTranscript(transcript);
      },
      onEnd(result) {
        cancelCapture();
        onEnd(result, transcript);
      },
    });
    captureRef.current = capture;
    setStatus('starting');
  };

  function finishCapture(): void {
    setStatus((current) => (current === 'listening' ? 'finishing' : current));
    captureRef.current?.finish();
  }

  return { status, liveTranscript, levels, startCapture, finishCapture, cancelCapture };
}
