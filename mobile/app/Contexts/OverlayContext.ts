import { createContext, type Dispatch, type SetStateAction } from 'react';

/** `overlayIds` lists the open sheets, the topmost last. */
type OverlayStack = { overlayIds: string[]; setOverlayIds: Dispatch<SetStateAction<string[]>> };

export type ConfirmOptions = {
  title: string;
  text: string;
  /** A list gives one button each; `onSelect` then receives the index of the pressed one. */
  confirmLabel: string | readonly string[];
  onSelect?: (index: number) => void;
  cancelLabel?: string;
  destructive?: boolean;
};

/** Resolves to false when the user cancels, or when a later request replaces this one. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const OverlayContext = createContext<OverlayStack | null>(null);

export const ConfirmContext = createContext<Confirm | null>(null);

export const NoticeOffsetContext = createContext<(offset: number) => void>(() => undefined);
