import { BelowFold } from '@Components/BelowFold';
import { EditorFrame } from '@Components/Editor/EditorFrame';
import { FieldRow } from '@Components/Editor/FieldRow';
import type { Deletion } from '@Components/Editor/useConfirmDeletion';
import { DurationField } from '@Components/Fields/DurationField';
import { SelectField } from '@Components/Fields/SelectField';
import { SwitchRow } from '@Components/SwitchRow';
import { LINK_EDITOR_TEXT as TEXT } from '@Constants/Text/bookingLinks';
import type { BookingLink } from '@daylark/core';
import { LinkNotices } from '@Features/Booking/LinkNotices';
import { CalendarField } from '@Features/Calendars/CalendarField';
import type { ReactElement } from 'react';

import { useLinkForm } from '../hooks/useLinkForm';
import { listLinkOptions } from '../linkOptions';
import { LinkHoursField } from './LinkHoursField';
import { SlotPreview } from './SlotPreview';

const DURATION_PRESETS = [15, 30, 60];
const NO_LIMIT_OPTION = { value: null, label: TEXT.noLimit };

function getLinkDeletion({ id, title }: BookingLink): Deletion {
  return {
    edit: { type: 'deleteBookingLink', id, fields: {} },
    title: TEXT.deleteTitle,
    text: TEXT.formatDeleteText(title),
    deletedText: TEXT.deleted,
  };
}

export function LinkForm({ link }: { link: BookingLink | undefined }): ReactElement {
  const form = useLinkForm(link);
  const { values, getFieldProps } = form;

  return (
    <EditorFrame form={form} text={TEXT} deletion={link && getLinkDeletion(link)}>
      <LinkNotices />
      <DurationField
        label={TEXT.duration}
        presets={DURATION_PRESETS}
        {...getFieldProps('durationMin')}
      />
      <LinkHoursField {...getFieldProps('hours')} />
      <SlotPreview linkId={link?.id} values={values} />
      <BelowFold>
        <FieldRow>
          <SelectField
            label={TEXT.window}
            options={listLinkOptions('windowDays', values.windowDays)}
            {...getFieldProps('windowDays')}
          />
          <SelectField
            label={TEXT.notice}
            options={listLinkOptions('minNoticeMin', values.minNoticeMin)}
            {...getFieldProps('minNoticeMin')}
          />
        </FieldRow>
        <FieldRow minFieldWidth={160}>
          <SelectField
            label={TEXT.buffer}
            options={listLinkOptions('bufferMin', values.bufferMin)}
            {...getFieldProps('bufferMin')}
          />
          <SelectField<number | null>
            label={TEXT.dailyMaximum}
            options={[
              ...listLinkOptions('maxBookingsPerDay', values.maxBookingsPerDay),
              NO_LIMIT_OPTION,
            ]}
            {...getFieldProps('maxBookingsPerDay')}
          />
        </FieldRow>
        <CalendarField isFixed={false} {...getFieldProps('calendarId')} />
        <SwitchRow
          icon="link-variant"
          title={TEXT.active}
          subtitle={values.active ? TEXT.activeOn : TEXT.activeOff}
          value={values.active}
          onChange={(active) => form.setFields({ active })}
        />
      </BelowFold>
    </EditorFrame>
  );
}
