export type SharedFile = { name: string; mimeType: string; text: string };

export type FileShare = {
  /** Opens the system share sheet with `file`. The system does not report a dismissal. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the copies that sharing has left on the device. */
  deleteSharedFiles: () => void;
};
