import { useApiClient } from '@Hooks/useApiClient';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useClient } from '@Hooks/useClient';
import { useServices } from '@Hooks/useServices';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useEffectEvent,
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

/** A preference: the documents of `uploads`. */
const UNSENT_DOCUMENTS_KEY = 'unsentDocuments';

export const ImportUploadsContext = createContext<ImportUploads | null>(null);

/** Holds uploads above the navigator, so that they outlast their screen, and resumes them at launch. */
export function ImportUploadsProvider({ children }: PropsWithChildren): ReactElement {
  const api = useApiClient();
  const { store, setPreference } = useClient();
  const { documentSource } = useServices();
  const isSignedIn = useAppSelector(({ auth }) => auth.session !== null);
  const [uploads, setUploads] = useState<ImportUpload[]>([]);
  const [thumbnailUris, setThumbnailUris] = useState(() => new Map<string, string>());
  const [controllers] = useState(() => new Map<string, AbortController>());
  if (!isSignedIn && uploads.length > 0) setUploads([]);
  if (!isSignedIn && thumbnailUris.size > 0) setThumbnailUris(new Map());

  useEffect(
    () => () => controllers.forEach((controller) => controller.abort()),
    [controllers, isSignedIn],
  );

  function listUnsentDocuments(): ImportDocument[] {
    return (store.getState().preferences[UNSENT_DOCUMENTS_KEY] ?? []) as ImportDocument[];
  }

  function deleteUnsentDocument(id: string): void {
    const documents = listUnsentDocuments().filter((document) => document.id !== id);
    setPreference(UNSENT_DOCUMENTS_KEY, documents);
  }

  function removeUpload(id: string): void {
    deleteUnsentDocument(id);
    controllers.get(id)?.abort();
    controllers.delete(id);
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  function updateUpload(id: string, fields: Partial<ImportUpload>): void {
    setUploads((current) =>
      current.map((upload) => (upload.id === id ? { ...upload, ...fields } : upload)),
    );
  }

  function startUpload({ id, kind, fileName, files }: ImportDocument): void {
    const document = { id, kind, fileName, files };
    const controller = new AbortController();
    const { signal } = controller;
    removeUpload(id);
    controllers.set(id, controller);
    setPreference(UNSENT_DOCUMENTS_KEY, [...listUnsentDocuments(), document]);
    setUploads((current) => [{ ...document, sentFraction: 0, error: null }, ...current]);
    const imageUri = document.files[0]?.imageUri;
    if (imageUri) setThumbnailUris((current) => new Map(current).set(id, imageUri));
    uploadDocument(api, documentSource, document, {
      signal,
      onProgress: (sentFraction) => updateUpload(id, { sentFraction }),
    }).then(
      () => removeUpload(id),
      (error: unknown) => {
        if (signal.aborted) return;
        updateUpload(id, { error });
      },
    );
  }

  const resumeUploads = useEffectEvent(() => listUnsentDocuments().forEach(startUpload));
  useEffect(() => {
    if (isSignedIn) resumeUploads();
  }, [isSignedIn]);

  return (
    <ImportUploadsContext value={{ uploads, thumbnailUris, startUpload, removeUpload }}>
      {children}
    </ImportUploadsContext>
  );
}
