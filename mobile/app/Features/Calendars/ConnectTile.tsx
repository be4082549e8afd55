import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { IconTile } from '@Components/IconTile';
import { type Option, OptionSheet } from '@Components/OptionSheet';
import { CALENDAR_ACCOUNTS_TEXT, PROVIDER_NAMES } from '@Constants/Text/calendarAccounts';
import { RADIUS, SPACING } from '@Constants/Theme';
import type { CalendarAccount, CalendarProvider } from '@daylark/core';
import { useProGate } from '@Features/Pro/hooks/useProGate';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { useTheme } from '@Hooks/useTheme';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAccountActions } from './hooks/useAccountActions';
import { useCalendarAccounts } from './hooks/useCalendarAccounts';
import { PROVIDER_STYLES } from './providerStyles';

const TEXT = CALENDAR_ACCOUNTS_TEXT.add;
const ICON_SIZE = 44;

/** An option's value is the id of the account to take over, or null to add an account. */
function listTakeoverOptions(accounts: CalendarAccount[]): Option<string | null>[] {
  return [
    ...accounts.map(({ id, name }): Option => ({
      value: id,
      icon: 'swap-horizontal',
      label: TEXT.formatReplace(name),
      subtitle: TEXT.replaceHint,
    })),
    { value: null, icon: 'plus', label: TEXT.addPhone, subtitle: TEXT.addPhoneHint },
  ];
}

export function ConnectTile({ provider }: { provider: CalendarProvider }): ReactElement {
  const { colors, getTint } = useTheme();
  const { accounts, localAccount, remoteDeviceAccounts } = useCalendarAccounts();
  const { connectAccount, isRunning } = useAccountActions();
  const isNarrow = useIsNarrowScreen();
  const runWithinLimit = useProGate();
  const [isTakeoverVisible, setIsTakeoverVisible] = useState(false);
  const { icon, color } = PROVIDER_STYLES[provider];
  const name = PROVIDER_NAMES[provider];
  const isDevice = provider === 'device';
  const isConnected = isDevice
    ? localAccount !== undefined
    : accounts.some((account) => account.provider === provider);
  const canConnect = !(isDevice && isConnected);

  function addAccount(): void {
    runWithinLimit('calendarAccounts', accounts.length, () => connectAccount(provider));
  }

  function handlePress(): void {
    if (isRunning) return;
    if (isDevice && remoteDeviceAccounts.length > 0) setIsTakeoverVisible(true);
    else addAccount();
  }

  function getCaption(): string {
    if (!canConnect) return TEXT.connected;
    if (isRunning) return TEXT.connecting;
    return isConnected ? TEXT.addAnother : TEXT.connect;
  }

  return (
    <>
      <Card
        color={color}
        label={canConnect ? TEXT.formatLabel(name) : TEXT.formatConnectedLabel(name)}
        onPress={canConnect ? handlePress : undefined}
        style={styles.tile}
      >
        <View style={styles.icon}>
          {isRunning ? (
            <ActivityIndicator color={colors[color]} />
          ) : (
            <IconTile round icon={icon} color={color} size={ICON_SIZE} />
          )}
          {isConnected && !isRunning && (
            <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
              <IconTile round icon="check-bold" color={color} size={18} />
            </View>
          )}
        </View>
        <AppText variant={isNarrow ? 'label' : 'bodyStrong'} style={styles.text}>
          {name}
        </AppText>
        <AppText variant="caption" color={color} style={styles.text}>
          {getCaption()}
        </AppText>
      </Card>
      <OptionSheet
        visible={isTakeoverVisible}
        onClose={() => setIsTakeoverVisible(false)}
        title={TEXT.samePhoneTitle}
        options={listTakeoverOptions(remoteDeviceAccounts)}
        onSelect={(accountId) => (accountId ? connectAccount(provider, accountId) : addAccount())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: 14 },
  icon: { width: ICON_SIZE, height: ICON_SIZE, justifyContent: 'center', marginBottom: SPACING.sm },
  badge: { position: 'absolute', right: -7, bottom: -4, padding: 2, borderRadius: RADIUS.pill },
  text: { textAlign: 'center' },
});
