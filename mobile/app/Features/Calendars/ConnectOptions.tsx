import { AppText } from '@Components/AppText';
import { CALENDAR_ACCOUNTS_TEXT } from '@Constants/Text/calendarAccounts';
import { SPACING } from '@Constants/Theme';
import { isWithinLimit } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectTile } from './ConnectTile';
import { useAvailableProviders } from './hooks/useAvailableProviders';

export function ConnectOptions(): ReactElement {
  const providers = useAvailableProviders();
  const accountCount = useRecordTable('calendarAccount').size;
  const { tier } = useUser();
  return (
    <View style={styles.container}>
      <View style={styles.tiles}>
        {providers.map((provider) => (
          <ConnectTile key={provider} provider={provider} />
        ))}
      </View>
      {!isWithinLimit(tier, 'calendarAccounts', accountCount) && (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {CALENDAR_ACCOUNTS_TEXT.add.freeLimit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  note: { textAlign: 'center' },
});
