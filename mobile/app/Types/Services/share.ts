export type ShareResult = 'shared' | 'dismissed';

export type Share = {
  /**
   * Opens the system share sheet. iOS resolves when the sheet closes. Android resolves with
   * `shared` as soon as it opens, whatever the user does next.
   */
  shareText: (text: string) => Promise<ShareResult>;
  /** Whether `shared` means that the user chose a target, which only iOS reports. */
  reportsOutcome: () => boolean;
};
