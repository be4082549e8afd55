export type Clipboard = {
  /** Rejects when the system refuses the write. */
  copyText: (text: string) => Promise<void>;
};
