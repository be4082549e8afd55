import { Card } from '@Components/Card';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { ListRow } from '@Components/ListRow';
import { OptionRow } from '@Components/OptionRow';
import { SPACING } from '@Constants/Theme';
import {
  formatDate,
  formatTimeRange,
  HOUR_MS,
  toInstantRange,
  toInterval,
  toLocalDate,
  type User,
} from '@daylark/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccountSummary } from '../../server/providers/types';

const PROVIDER_LABELS = {
  google: { title: 'Google', icon: 'google' },
  outlook: { title: 'Outlook', icon: 'microsoft-outlook' },
} as const;

const FAULT_OPTIONS = [
  { label: 'Throttle', type: 'rateLimit' },
  { label: 'Outage', type: 'serverError' },
] as const;

type CardProps = {
  account: AccountSummary;
  settings: Pick<User, 'timeZone' | 'clockFormat'>;
  disabled: boolean;
  /** `path` is relative to the account's control route. */
  onRequest: (method: string, path: string, body?: object) => void;
};

function EventControls({ account, settings, disabled, onRequest }: CardProps): ReactElement {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const events = account.upcomingEvents;
  const selectedEvent = events.find(({ id }) => id === selectedId) ?? events[0];
  if (!selectedEvent) return <ListRow title="No upcoming events" />;
  const path = `/events/${encodeURIComponent(selectedEvent.id)}`;
  const { start, end } = toInterval(selectedEvent);
  const actions = [
    {
      label: 'Move +1h',
      method: 'PATCH',
      body: toInstantRange({ start: start + HOUR_MS, end: end + HOUR_MS }),
    },
    { label: 'Rename', method: 'PATCH', body: { title: `${selectedEvent.title} (edited)` } },
    { label: 'Delete', method: 'DELETE' },
  ];

  return (
    <>
      <View role="radiogroup" aria-label="Upcoming events">
        {events.map((event) => {
          const interval = toInterval(event);
          const dateText = formatDate(toLocalDate(interval.start, settings.timeZone));
          return (
            <OptionRow
              key={event.id}
              option={{
                label: event.title || 'No title',
                subtitle: `${dateText}, ${formatTimeRange(interval, settings)}`,
              }}
              selected={event === selectedEvent}
              onPress={() => setSelectedId(event.id)}
            />
          );
        })}
      </View>
      <ChipRow>
        {actions.map(({ label, method, body }) => (
          <Chip
            key={label}
            label={label}
            disabled={disabled}
            onPress={() => {
              // Keeps the selection on an event that a move puts further down the list.
              setSelectedId(selectedEvent.id);
              onRequest(method, path, body);
            }}
          />
        ))}
      </ChipRow>
    </>
  );
}

export function ProviderAccountCard(props: CardProps): ReactElement {
  const { account, disabled, onRequest } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, icon } = PROVIDER_LABELS[account.provider];

  return (
    <Card label={`Fake ${title} account`} style={styles.card}>
      <ListRow
        icon={icon}
        title={account.hasGrant ? title : `${title} · revoked`}
        subtitle={account.email}
      />
      <ChipRow>
        <Chip
          label="Revoke token"
          disabled={disabled || !account.hasGrant}
          onPress={() => onRequest('POST', '/revocations')}
        />
        {FAULT_OPTIONS.map(({ label, type }) => {
          const isActive = account.faultTypes.includes(type);
          return (
            <Chip
              key={type}
              label={label}
              selected={isActive}
              disabled={disabled || (!isActive && account.faultTypes.length > 0)}
              onPress={() =>
                isActive ? onRequest('DELETE', '/faults') : onRequest('POST', '/faults', { type })
              }
            />
          );
        })}
        <Chip
          label="Edit an event"
          selected={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ChipRow>
      {isExpanded && <EventControls {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
