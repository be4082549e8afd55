import { Chip } from '@Components/Chip';
import { TimeZoneSheet } from '@Components/Fields/TimeZoneSheet';
import { SHARE_TEXT } from '@Constants/Text/share';
import { useNow } from '@Hooks/useNow';
import { type ReactElement, useState } from 'react';

type ZoneFilterProps = {
  timeZone: string | null;
  city: string | null;
  onChange: (timeZone: string | null, city?: string) => void;
};

const TEXT = SHARE_TEXT.filters;

export function ZoneFilter({ timeZone, city, onChange }: ZoneFilterProps): ReactElement {
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        role="button"
        icon="earth"
        label={city ?? TEXT.noZone}
        aria-label={[TEXT.noZone, city].filter(Boolean).join(', ')}
        selected={city !== null}
        onPress={() => setIsOpen(true)}
      />
      <TimeZoneSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={TEXT.zone}
        value={timeZone}
        now={now}
        onSelect={onChange}
        onClear={() => onChange(null)}
      />
    </>
  );
}
