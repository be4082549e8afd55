/** The origin is the top-left corner of the upright page, and y grows downward. */
export type Box = { left: number; top: number; right: number; bottom: number };

/**
 * `text` holds no whitespace. The box spans the line's ascent and descent rather than the word's
 * ink, so words of one size on one line have the same `top` and `bottom`.
 */
export type DocumentWord = Box & { text: string };

/** A drawn line, such as a table border. Its box has zero thickness. */
export type DocumentRule = Box & { orientation: 'horizontal' | 'vertical' };

/** Lengths are in points. An image is scaled so that its longer side is 792, as a Letter page's. */
export type DocumentPage = {
  width: number;
  height: number;
  source: 'text' | 'ocr';
  /** In no guaranteed order. */
  words: DocumentWord[];
  rules?: DocumentRule[];
};

/** `kind` is 'pdf' when any file is a PDF. */
export type DocumentSummary = { kind: 'pdf' | 'photo'; pageCount: number };

export type ReadProgress = { completedPageCount: number; pageCount: number };

export type ReadOptions = {
  /** Reads for different users alternate between pages. */
  userId?: string;
  /** Called in order after each page, and awaited. A rejection ends the read with that error. */
  onPage?: (progress: ReadProgress) => void | Promise<void>;
  /** Ends the read at once and rejects it with the signal's reason. */
  signal?: AbortSignal;
};

/** Both methods take the contents of PDF and image files, and reject with a `DocumentError`. */
export type DocumentReader = {
  /** Checks formats and limits without reading any page's content. */
  inspectFiles: (files: readonly Uint8Array[], userId?: string) => Promise<DocumentSummary>;
  /** Returns the pages of all files in order. It repeats the checks of `inspectFiles`. */
  readPages: (files: readonly Uint8Array[], options?: ReadOptions) => Promise<DocumentPage[]>;
};

/** One parsed file inside the document process. */
export type OpenDocument = {
  pageCount: number;
  readPage: (pageIndex: number) => Promise<DocumentPage>;
};
