import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { PRO_TEXT } from '@Constants/Text/pro';
import { SYNC_TEXT } from '@Constants/Text/sync';
import { SPACING } from '@Constants/Theme';
import { getEditEntity } from '@daylark/core';
import { useConfirm } from '@Hooks/useConfirm';
import { useOpenPaywall } from '@Hooks/useOpenPaywall';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import { isTargetMissing } from '@Store/apiError';
import type { FailedEdit } from '@Store/selectors';
import type { RootNavigation } from '@Types/navigation';
import { getEditLimitName } from '@Utils/getEditLimitName';
import { getApiErrorText } from '@Utils/getErrorText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFailedEdits } from './useFailedEdits';

type FailedEditCardProps = { failedEdit: FailedEdit; remainingCount: number };

export function FailedEditCard({ failedEdit, remainingCount }: FailedEditCardProps): ReactElement {
  const { key, edit, title, error, dependentCount } = failedEdit;
  const navigation = useNavigation<RootNavigation>();
  const confirm = useConfirm();
  const plans = useRecordTable('dailyPlan');
  const { retryEdit, discardEdit } = useFailedEdits();
  const openPaywall = useOpenPaywall();
  const needsUpgrade = useUser().tier === 'free' && error.code === 'pro_required';
  const limitName = getEditLimitName(edit);
  const causeText =
    needsUpgrade && limitName
      ? PRO_TEXT.upgradeToSave(PRO_TEXT.headlines[limitName].text)
      : getApiErrorText(error);
  const formatTitle = edit.type.startsWith('delete')
    ? SYNC_TEXT.deleteFailed
    : SYNC_TEXT.saveFailed;

  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: SYNC_TEXT.discardTitle,
      text: SYNC_TEXT.discardText(dependentCount),
      confirmLabel: SYNC_TEXT.discardConfirm,
      destructive: true,
    });
    if (isConfirmed) discardEdit(key);
    return isConfirmed;
  }

  // A stale approval can never succeed; the server has left a fresh draft in its place.
  async function reviewFreshPlan(): Promise<void> {
    if (dependentCount === 0) discardEdit(key);
    else if (!(await confirmDiscard())) return;
    navigation.navigate('PlanReview', { date: plans.get(edit.id)?.date });
  }

  function getRemedy(): { label: string; onPress: () => void } | null {
    // No retry can find a deleted record.
    if (isTargetMissing(error)) return null;
    if (error.code === 'plan_stale')
      return { label: SYNC_TEXT.reviewPlan, onPress: () => void reviewFreshPlan() };
    // PurchaseSync retries the edit once the tier is Pro.
    if (needsUpgrade) return { label: PRO_TEXT.upgrade, onPress: () => openPaywall(limitName) };
    return { label: SYNC_TEXT.retry, onPress: () => retryEdit(key) };
  }

  const remedy = getRemedy();
  return (
    <Card color="error">
      <View role="alert" style={styles.summary}>
        <Icon name="alert-circle-outline" color="error" />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {formatTitle(SYNC_TEXT.subject(getEditEntity(edit), title))}
          </AppText>
          <AppText variant="label" color="textMuted">
            {causeText}
            {dependentCount > 0 && ` ${SYNC_TEXT.dependents(dependentCount)}`}
          </AppText>
        </View>
      </View>
      <View style={[styles.row, styles.actions]}>
        {remainingCount > 0 && (
          <AppText variant="caption" color="textMuted">
            {SYNC_TEXT.moreFailures(remainingCount)}
          </AppText>
        )}
        <View style={[styles.row, styles.buttons]}>
          <Button
            size="small"
            variant={remedy ? 'secondary' : 'primary'}
            label={SYNC_TEXT.discard}
            onPress={() => void confirmDiscard()}
          />
          {remedy && <Button size="small" {...remedy} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  actions: { marginTop: SPACING.xs },
  buttons: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
});
