export type DocumentSourceName = 'pdf' | 'scanner' | 'camera' | 'library';

/** Plain data that stays valid across a restart. */
export type DocumentFile = {
  name: string;
  byteCount: number;
  uri: string;
  /** The MIME type. */
  type: string;
  /** The local URI of a photo. A PDF has none. */
  imageUri?: string;
};

export type DocumentSource = {
  /**
   * Resolves to one PDF, or to compressed JPEG photos in page order. The list is empty when the
   * user cancels, and null means that camera access is denied.
   */
  pickFiles: (sourceName: DocumentSourceName) => Promise<DocumentFile[] | null>;
  /** Resolves to what `FormData` accepts as a file. React Native streams it from `uri`. */
  getContent: (file: DocumentFile) => Promise<Blob | Pick<DocumentFile, 'uri' | 'name' | 'type'>>;
};
