const BOUNDARY = 'daylark-audio-7c1f4e9a52b8d360';

export const AUDIO_FORM_HEADERS = { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` };

function formatPartHeader(name: string): string {
  return `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
}

/**
 * Builds the multipart body as bytes. React Native's FormData takes a file only by its URI, which
 * would put the recording on disk, and its Blob cannot be made from bytes.
 */
export function encodeAudioForm(wavFile: Uint8Array, draftId?: string): ArrayBuffer {
  const encoder = new TextEncoder();
  const draftPart = draftId ? `${formatPartHeader('draftId')}\r\n\r\n${draftId}\r\n` : '';
  const prefix = encoder.encode(
    `${draftPart}${formatPartHeader('audio')}; filename="clip.wav"\r\nContent-Type: audio/wav\r\n\r\n`,
  );
  const suffix = encoder.encode(`\r\n--${BOUNDARY}--\r\n`);
  const body = new Uint8Array(prefix.length + wavFile.length + suffix.length);
  body.set(prefix);
  body.set(wavFile, prefix.length);
  body.set(suffix, prefix.length + wavFile.length);
  return body.buffer;
}
