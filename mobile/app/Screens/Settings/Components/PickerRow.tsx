import type { PickerVisibility } from '@Components/Fields/types';
import { ListRow, type ListRowProps } from '@Components/ListRow';
import { type ReactElement, useState } from 'react';

type PickerRowProps = Omit<ListRowProps, 'onPress'> & {
  renderSheet: (sheetProps: PickerVisibility & { title: string }) => ReactElement;
};

export function PickerRow({ renderSheet, ...rowProps }: PickerRowProps): ReactElement {
  const [visible, setVisible] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setVisible(true)} />
      {renderSheet({ visible, onClose: () => setVisible(false), title: rowProps.title })}
    </>
  );
}
