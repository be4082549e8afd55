import { MissingRecordScreen } from '@Components/Editor/MissingRecordScreen';
import { useEditedRecord } from '@Components/Editor/useEditedRecord';
import { EVENT_EDITOR_TEXT } from '@Constants/Text/editors';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';

import { EventForm } from './Components/EventForm';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactElement {
  const { eventId, initialFields } = route.params ?? {};
  const event = useEditedRecord('event', eventId);
  if (eventId && !event) return <MissingRecordScreen title={EVENT_EDITOR_TEXT.editTitle} />;
  return <EventForm key={eventId} event={event} initialFields={initialFields} />;
}
