import { IMPORT_TEXT } from '@Constants/Text/imports';
import { useImportUploads } from '@Features/Imports/hooks/useImportUploads';
import { useProGate } from '@Features/Pro/hooks/useProGate';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useServices } from '@Hooks/useServices';
import type { DocumentFile, DocumentSourceName } from '@Types/services';
import { createId } from '@Utils/createId';
import { showNotice } from '@Utils/showNotice';
import { useState } from 'react';

const TEXT = IMPORT_TEXT.source;

type DocumentPicker = {
  pickDocument: (sourceName: DocumentSourceName) => void;
  /** The source whose picker is open, or whose photos are being compressed. */
  activeSourceName: DocumentSourceName | null;
  isCameraDenied: boolean;
};

function getDocumentName(sourceName: DocumentSourceName, files: DocumentFile[]): string {
  if (sourceName === 'pdf') return files.map(({ name }) => name).join(', ');
  return sourceName === 'scanner' ? TEXT.scanName : TEXT.formatPhotoName(files.length);
}

export function usePickDocument(onUploadStarted: (importId: string) => void): DocumentPicker {
  const { documentSource } = useServices();
  const { startUpload } = useImportUploads();
  const isOnline = useIsOnline();
  const runWithinLimit = useProGate();
  const [activeSourceName, setActiveSourceName] = useState<DocumentSourceName | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickAndUpload(sourceName: DocumentSourceName): Promise<void> {
    const files = await documentSource.pickFiles(sourceName);
    setIsCameraDenied(files === null);
    if (!files?.length) return;
    const id = createId();
    const kind = sourceName === 'pdf' ? 'pdf' : 'photo';
    startUpload({ id, kind, fileName: getDocumentName(sourceName, files), files });
    onUploadStarted(id);
  }

  function openPicker(sourceName: DocumentSourceName): void {
    setActiveSourceName(sourceName);
    pickAndUpload(sourceName)
      .catch(() => showNotice({ text: TEXT.pickFailed, tone: 'error' }))
      .finally(() => setActiveSourceName(null));
  }

  function pickDocument(sourceName: DocumentSourceName): void {
    if (activeSourceName) return;
    if (isOnline) runWithinLimit('imports', 0, () => openPicker(sourceName));
    else showNotice({ text: IMPORT_TEXT.offline, tone: 'warning' });
  }

  return { pickDocument, activeSourceName, isCameraDenied };
}
