import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { Lark } from '@Components/Lark';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DevProps } from '../devEnvironment';
import { useObservable } from '../state/observable';

/** Shows the newest message that the fake Push delivered. */
export function PushNotification({ environment }: DevProps): ReactElement | null {
  const styles = useStyles();
  const { push } = environment.services;
  const [message] = useObservable(push.deliveredMessages);
  if (!message) return null;

  return (
    <View style={styles.notification}>
      <Touchable
        aria-label={`Notification: ${message.title}. ${message.body}`}
        onPress={() => push.openMessage(message)}
        style={styles.content}
      >
        <View style={styles.appIcon}>
          <Lark size={34} />
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {message.title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {message.body}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        variant="plain"
        label="Clear notification"
        onPress={() => push.dismissMessage(message)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notification: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  appIcon: { padding: SPACING.xs, borderRadius: RADIUS.md, backgroundColor: colors.primary },
  text: { flex: 1 },
}));
