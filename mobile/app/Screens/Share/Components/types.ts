import type { LocalDate } from '@daylark/core';

import type { SlotPicker } from '../hooks/useSlotPicker';

export type PickerViewProps = {
  picker: SlotPicker;
  /** Opens "Add a time" on `date`, which defaults to the first searched date. */
  onAddTime: (date?: LocalDate) => void;
};
