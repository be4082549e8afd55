import { MissingRecordScreen } from '@Components/Editor/MissingRecordScreen';
import { useEditedRecord } from '@Components/Editor/useEditedRecord';
import { LINK_EDITOR_TEXT } from '@Constants/Text/bookingLinks';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';

import { LinkForm } from './Components/LinkForm';

export function BookingLinkEditorScreen({ route }: ScreenProps<'BookingLinkEditor'>): ReactElement {
  const { linkId } = route.params ?? {};
  const link = useEditedRecord('bookingLink', linkId);
  if (linkId && !link) return <MissingRecordScreen title={LINK_EDITOR_TEXT.editTitle} />;
  return <LinkForm key={linkId} link={link} />;
}
