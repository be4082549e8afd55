import { useApiClient } from '@Hooks/useApiClient';
import { useAppSelector } from '@Hooks/useAppSelector';
import { selectAppPhase } from '@Store/selectors';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { type ImportDocument, uploadDocument } from './importApi';

export type ImportUpload = ImportDocument & {
  /** From 0 to 1. */
  sentFraction: number;
  /** Null unless the upload failed. */
  error: unknown;
};

export type ImportUploads = {
  /** Running and failed uploads. One leaves the list when the server has its job. */
  uploads: ImportUpload[];
  /** The first photo of each import started since launch, by import id. It outlasts the upload. */
  thumbnailUris: ReadonlyMap<string, string>;
  /** Also retries a failed upload. */
  startUpload: (document: ImportDocument) => void;
  removeUpload: (id: string) => void;
};

export const ImportUploadsContext = createContext<ImportUploads | null>(null);

/** Holds uploads above the navigator, so that they continue when their screen closes. */
export function ImportUploadsProvider({ children }: PropsWithChildren): ReactElement {
  const api = useApiClient();
  const isSignedIn = useAppSelector(selectAppPhase) !== 'signedOut';
  const [uploads, setUploads] = useState<ImportUpload[]>([]);
  const [thumbnailUris, setThumbnailUris] = useState(() => new Map<string, string>());
  const [controllers] = useState(() => new Map<string, AbortController>());
  if (!isSignedIn && uploads.length > 0) setUploads([]);
  if (!isSignedIn && thumbnailUris.size > 0) setThumbnailUris(new Map());

  useEffect(
    () => () => controllers.forEach((controller) => controller.abort()),
    [controllers, isSignedIn],
  );

  function removeUpload(id: string): void {
    controllers.get(id)?.abort();
    controllers.delete(id);
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  function updateUpload(id: string, fields: Partial<ImportUpload>): void {
    setUploads((current) =>
      current.map((upload) => (upload.id === id ? { ...upload, ...fields } : upload)),
    );
  }

  function startUpload(document: ImportDocument): void {
    const { id } = document;
    const controller = new AbortController();
    const { signal } = controller;
    removeUpload(id);
    controllers.set(id, controller);
    setUploads((current) => [{ ...document, sentFraction: 0, error: null }, ...current]);
    const imageUri = document.files[0]?.imageUri;
    if (imageUri) setThumbnailUris((current) => new Map(current).set(id, imageUri));
    uploadDocument(api, document, {
      signal,
      onProgress: (sentFraction) => updateUpload(id, { sentFraction }),
    }).then(
      () => removeUpload(id),
      (error: unknown) => {
        if (!signal.aborted) updateUpload(id, { error });
      },
    );
  }

  return (
    <ImportUploadsContext value={{ uploads, thumbnailUris, startUpload, removeUpload }}>
      {children}
    </ImportUploadsContext>
  );
}
