export type PickerVisibility = { visible: boolean; onClose: () => void };

export type PickerSheetProps<Value> = PickerVisibility & {
  title?: string;
  value: Value | null;
  /** Called after `onClose`, so it may open another sheet. */
  onSelect: (value: Value) => void;
};

/** Only a `clearable` field reports null. */
export type ClearableProps<Value> = {
  value: Value | null;
  clearable?: boolean;
  onChange: (value: Value | null) => void;
};
