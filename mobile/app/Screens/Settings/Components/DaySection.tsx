import { TimeZoneSheet } from '@Components/Fields/TimeZoneSheet';
import { ListRow } from '@Components/ListRow';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useTimeZoneCity } from '@Hooks/useTimeZoneCity';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';

import { useUpdateUser } from '../hooks/useUpdateUser';
import { PickerRow } from './PickerRow';
import { SettingsSection } from './SettingsSection';
import { WorkWeekRow } from './WorkWeekRow';

export function DaySection(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const user = useUser();
  const updateUser = useUpdateUser();
  const now = useNow();
  const [city, selectCity] = useTimeZoneCity(user.timeZone);
  const accountCount = useRecordTable('calendarAccount').size;

  return (
    <SettingsSection title={SETTINGS_TEXT.daySection}>
      <WorkWeekRow />
      <PickerRow
        icon="earth"
        iconColor="accentBlue"
        title={SETTINGS_TEXT.timeZone}
        value={city}
        renderSheet={(sheetProps) => (
          <TimeZoneSheet
            {...sheetProps}
            value={user.timeZone}
            now={now}
            onSelect={(timeZone, pickedCity) => {
              selectCity({ timeZone, city: pickedCity });
              updateUser({ timeZone });
            }}
          />
        )}
      />
      <ListRow
        icon="calendar-multiple"
        iconColor="accentBlue"
        title={SETTINGS_TEXT.calendars}
        value={SETTINGS_TEXT.calendarAccounts(accountCount)}
        onPress={() => navigation.navigate('CalendarAccounts')}
      />
    </SettingsSection>
  );
}
