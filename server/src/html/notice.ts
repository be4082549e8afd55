/** The plain-text content of a short page or mail with at most one action. */
export type Notice = {
  heading: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  footnote?: string;
};
