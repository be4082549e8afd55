export type Clipboard = {
  /** Rejects when the system refuses the write. */
  copyText: (text: string) => Promise<void>;
  /** Call only after a tap: the system tells the user about each read. */
  readText: () => Promise<string>;
};
