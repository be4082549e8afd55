import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { Lark } from '@Components/Lark';
import { HOME_TEXT } from '@Constants/Text/home';
import { SPACING } from '@Constants/Theme';
import { formatDuration, type Interval, type LocalDate, sumMinutes } from '@daylark/core';
import type { StoredPlan } from '@Features/Planning/useStoredPlan';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePendingBlocks } from '../hooks/usePendingBlocks';

const TEXT = HOME_TEXT.plan;

type PlanBannerProps = {
  text: { draft: string; start: string };
  date: LocalDate;
  storedPlan: StoredPlan;
};

function formatSummary(
  blocks: readonly Interval[],
  { acceptedBlocks, progress }: StoredPlan,
): string {
  if (blocks.length > 0)
    return TEXT.draftSummary(blocks.length, formatDuration(sumMinutes(blocks)));
  return acceptedBlocks.length > 0 ? TEXT.approvedSummary(progress) : TEXT.invitation;
}

export function PlanBanner({ text, date, storedPlan }: PlanBannerProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const pendingBlocks = usePendingBlocks(date, storedPlan);
  const isPending = pendingBlocks.length > 0;
  const isApproved = !isPending && storedPlan.acceptedBlocks.length > 0;
  const titleColor = isApproved ? 'text' : 'onPrimary';
  const detailColor = isApproved ? 'textMuted' : 'onPrimary';

  return (
    <Card
      onPress={() => navigation.navigate('PlanReview', { date })}
      style={[styles.card, !isApproved && styles.primaryCard]}
    >
      <Lark
        pose={isApproved && storedPlan.progress.missedCount === 0 ? 'celebrating' : 'default'}
        size={46}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {isPending || isApproved ? text.draft : text.start}
        </AppText>
        <AppText variant="caption" color={detailColor}>
          {formatSummary(pendingBlocks, storedPlan)}
        </AppText>
      </View>
      <Icon name="chevron-right" size={24} color={detailColor} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: SPACING.sm },
  primaryCard: { backgroundColor: colors.primary },
  text: { flex: 1, gap: 1 },
}));
