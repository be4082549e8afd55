export type NoticeAction = { label: string; url: string };

/** One row of a summary. The first of `lines` is the main value. */
export type NoticeDetail = { label: string; lines: string[] };

/** The plain-text content of a short page or mail. */
export type Notice = {
  heading: string;
  paragraphs: string[];
  /** A code for the reader to type. Mails only. */
  code?: string;
  details?: NoticeDetail[];
  action?: NoticeAction;
  secondaryAction?: NoticeAction;
  footnote?: string;
};
