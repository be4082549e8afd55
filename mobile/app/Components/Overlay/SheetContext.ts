import { createContext, type ReactNode } from 'react';

export type SheetProps = {
  visible: boolean;
  /** Requests closing. The sheet stays open until `visible` becomes false. */
  onClose: () => void;
  title?: string;
  /** The accessible name of a sheet that has no `title`. */
  label?: string;
  /** Beside the title, before the Close button. */
  headerRight?: ReactNode;
  /** For a sheet whose footer has its own Cancel. */
  hidesCloseButton?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** When false, the sheet takes its full height without padding, for a BottomSheetFlatList. */
  scroll?: boolean;
  /** Ignores drags, which would otherwise cancel the press on a control that is being held. */
  isPanLocked?: boolean;
  children?: ReactNode;
};

/**
 * BottomSheet takes its handle and backdrop as component types. They read the sheet's
 * props from this context, so their identity is stable and they do not remount on each render.
 */
export const SheetContext = createContext<SheetProps>({ visible: false, onClose: () => undefined });
