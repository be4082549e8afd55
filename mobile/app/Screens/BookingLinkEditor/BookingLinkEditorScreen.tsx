import { MissingRecordScreen } from '@Components/Editor/MissingRecordScreen';
import { useEditedRecord } from '@Components/Editor/useEditedRecord';
import { LINK_EDITOR_TEXT } from '@Constants/Text/bookingLinks';
import { OwnerNameSheet } from '@Features/Booking/OwnerNameSheet';
import { useUser } from '@Hooks/useUser';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';

import { LinkForm } from './Components/LinkForm';

export function BookingLinkEditorScreen({
  navigation,
  route,
}: ScreenProps<'BookingLinkEditor'>): ReactElement {
  const { linkId } = route.params ?? {};
  const link = useEditedRecord('bookingLink', linkId);
  const { name } = useUser();
  if (linkId && !link) return <MissingRecordScreen title={LINK_EDITOR_TEXT.editTitle} />;
  return (
    <>
      <LinkForm key={linkId} link={link} />
      <OwnerNameSheet
        visible={!link && !name}
        onClose={() => navigation.isFocused() && navigation.goBack()}
      />
    </>
  );
}
