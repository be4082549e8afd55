import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { Lark } from '@Components/Lark';
import { PRO_TEXT } from '@Constants/Text/pro';
import { SIZES, SPACING } from '@Constants/Theme';
import { useSubscriptionStatus } from '@Features/Pro/hooks/useSubscriptionStatus';
import { ProCardBackdrop } from '@Features/Pro/ProCardBackdrop';
import { useOpenPaywall } from '@Hooks/useOpenPaywall';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { styles } from '../styles';

export function SubscriptionCard(): ReactElement {
  const { isPro, expiryText } = useSubscriptionStatus();
  const openPaywall = useOpenPaywall();
  return (
    <Card onPress={openPaywall} style={styles.summaryCard}>
      <ProCardBackdrop centerX={SPACING.md + SIZES.iconTile / 2} radius={30} />
      <View>
        <Lark pose={isPro ? 'celebrating' : 'default'} size={SIZES.iconTile} />
      </View>
      <View style={styles.summaryText}>
        <AppText variant="bodyStrong" color="onPrimary">
          {isPro ? PRO_TEXT.title : PRO_TEXT.getPro}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {expiryText ?? (isPro ? PRO_TEXT.active : PRO_TEXT.pitch)}
        </AppText>
      </View>
      <Icon name="chevron-right" color="onPrimary" />
    </Card>
  );
}
