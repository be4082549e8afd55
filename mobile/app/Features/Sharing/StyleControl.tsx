import { SegmentedControl } from '@Components/SegmentedControl';
import { SLOT_MESSAGE_TEXT as TEXT } from '@Constants/Text/slotMessage';
import { MESSAGE_STYLES, type MessageStyle } from '@daylark/core';
import type { ReactElement } from 'react';

type StyleControlProps = { value: MessageStyle; onChange: (style: MessageStyle) => void };

const OPTIONS = MESSAGE_STYLES.map((value) => ({ value, label: TEXT.styles[value] }));

export function StyleControl(props: StyleControlProps): ReactElement {
  return <SegmentedControl label={TEXT.options.style} options={OPTIONS} {...props} />;
}
