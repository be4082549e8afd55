import type { IconName } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import type { OptionContent } from '@Components/OptionRow';
import { OptionSheet } from '@Components/OptionSheet';
import { type ReactElement, useState } from 'react';

type MenuAction = OptionContent & { onPress: () => void };

type ActionMenuProps = {
  /** The button's accessible name and the sheet's title. */
  label: string;
  icon?: IconName;
  /** `false` entries are omitted. */
  actions: (MenuAction | false)[];
};

/** A header button that opens a sheet of actions. */
export function ActionMenu({
  label,
  icon = 'dots-horizontal',
  actions,
}: ActionMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter((action) => action !== false);

  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={availableActions.map((action, index) => ({ ...action, value: index }))}
        onClose={() => setIsOpen(false)}
        onSelect={(index) => availableActions[index]?.onPress()}
      />
    </>
  );
}
