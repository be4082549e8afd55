import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { DurationSheet } from '@Components/Fields/DurationSheet';
import { TimeZoneSheet } from '@Components/Fields/TimeZoneSheet';
import { Sheet } from '@Components/Sheet';
import { ANSWER_TEXT } from '@Constants/Text/answer';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { formatDuration, formatUtcOffset, getTimeZoneCity, INPUT_LIMITS } from '@daylark/core';
import { MeetingFields } from '@Features/Offers/MeetingFields';
import type { MeetingDetails } from '@Features/Offers/useMeetingDetails';
import { type ReactElement, useState } from 'react';

import type { Answer } from '../hooks/useAnswer';

const TEXT = ANSWER_TEXT.chips;

type MeetingChipsProps = { answer: Answer; details: MeetingDetails };

export function MeetingChips({ answer, details }: MeetingChipsProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'duration' | 'zone' | 'details' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { now, durationMin, recipientTimeZone: timeZone } = answer.search;
  const zoneName =
    timeZone &&
    (timeZone.startsWith('Etc/') ? formatUtcOffset(now, timeZone) : getTimeZoneCity(timeZone));

  return (
    <>
      <ChipRow scroll>
        <Chip
          icon="timer-outline"
          label={formatDuration(durationMin)}
          aria-label={`${TEXT.duration}, ${formatDuration(durationMin)}`}
          onPress={() => setOpenSheet('duration')}
        />
        <Chip
          icon="earth"
          label={zoneName ?? TEXT.noZone}
          aria-label={`${TEXT.zone}, ${zoneName ?? TEXT.noZone}`}
          onPress={() => setOpenSheet('zone')}
        />
        <Chip
          icon="account-outline"
          label={details.label ?? TEXT.person}
          aria-label={`${details.label ?? TEXT.person} ${TEXT.details}`}
          onPress={() => setOpenSheet('details')}
        />
      </ChipRow>
      <DurationSheet
        visible={openSheet === 'duration'}
        onClose={closeSheet}
        title={TEXT.duration}
        {...INPUT_LIMITS.slotDurationMin}
        value={durationMin}
        onSelect={answer.setDurationMin}
      />
      <TimeZoneSheet
        visible={openSheet === 'zone'}
        onClose={closeSheet}
        title={TEXT.zone}
        value={timeZone}
        now={now}
        onSelect={answer.setTimeZone}
      />
      <Sheet
        visible={openSheet === 'details'}
        onClose={closeSheet}
        title={ANSWER_TEXT.details}
        footer={<Button label={CONTROLS_TEXT.done} onPress={closeSheet} />}
      >
        <MeetingFields details={details} />
      </Sheet>
    </>
  );
}
