import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import { RADIUS, SPACING } from '@Constants/Theme';
import type { CalendarEvent, EditFields } from '@daylark/core';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

type WriteStatusBannerProps = { event: CalendarEvent; calendarName: string };

const TEXT = SCHEDULE_TEXT.write;

/** Says whether the user's last change has reached the event's external calendar. */
export function WriteStatusBanner({
  event,
  calendarName,
}: WriteStatusBannerProps): ReactElement | null {
  const styles = useStyles();
  const submitEdit = useSubmitEdit();

  function resolveWrite(action: EditFields<'resolveEventWrite'>['action']): void {
    submitEdit({ type: 'resolveEventWrite', id: event.id, fields: { action } });
  }

  switch (event.writeStatus) {
    case 'synced':
      return null;
    case 'pending':
      return <Banner tone="info" icon="cloud-upload-outline" text={TEXT.pending(calendarName)} />;
    case 'overridden':
      return (
        <Banner
          tone="warning"
          text={TEXT.overridden(calendarName)}
          actionLabel={TEXT.acknowledge}
          onAction={() => resolveWrite('acknowledge')}
        />
      );
    case 'failed':
      return (
        <View style={styles.failure}>
          <Banner
            tone="error"
            text={TEXT.failed[event.failedOperation ?? 'update'](calendarName)}
          />
          <View style={styles.actions}>
            <Button
              variant="text"
              size="small"
              label={TEXT.discard}
              onPress={() => resolveWrite('discard')}
            />
            <Button size="small" label={TEXT.retry} onPress={() => resolveWrite('retry')} />
          </View>
        </View>
      );
  }
}

const useStyles = createThemedStyles(({ getTint }) => ({
  failure: { borderRadius: RADIUS.card, backgroundColor: getTint('error') },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
}));
