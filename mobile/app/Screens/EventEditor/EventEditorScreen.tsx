import { MissingRecordScreen } from '@Components/Editor/MissingRecordScreen';
import { useEditedRecord } from '@Components/Editor/useEditedRecord';
import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { EVENT_EDITOR_TEXT } from '@Constants/Text/editors';
import { getReadOnlyText } from '@Features/Events/getReadOnlyText';
import { useRecordTable } from '@Hooks/useRecordTable';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';

import { EventForm } from './Components/EventForm';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactElement {
  const { eventId, initialFields } = route.params ?? {};
  const event = useEditedRecord('event', eventId);
  const readOnlyText = getReadOnlyText(event, useRecordTable('calendar'));
  if (eventId && !event) return <MissingRecordScreen title={EVENT_EDITOR_TEXT.editTitle} />;
  if (event && readOnlyText) {
    return (
      <Screen title={EVENT_EDITOR_TEXT.editTitle}>
        <EmptyState title={event.title} text={readOnlyText} />
      </Screen>
    );
  }
  return <EventForm key={eventId} event={event} initialFields={initialFields} />;
}
