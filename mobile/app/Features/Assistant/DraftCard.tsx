import { AppText } from '@Components/AppText';
import { DRAFT_TEXT } from '@Constants/Text/assistant';
import { SPACING } from '@Constants/Theme';
import type { AssistantAction } from '@daylark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventDraftCard } from './EventDraftCard';
import { TaskDraftCard } from './TaskDraftCard';
import { WeekPlanCard } from './WeekPlanCard';

function renderCard(action: Exclude<AssistantAction, { actionType: 'query' }>): ReactElement {
  if (action.actionType === 'createTask') return <TaskDraftCard task={action.payload} />;
  if (action.actionType === 'planWeek') return <WeekPlanCard plan={action.payload} />;
  return <EventDraftCard action={action} />;
}

type DraftCardProps = { action: AssistantAction; isSaveUnknown: boolean };

/** Shows what Confirm will save. A query saves nothing, so it has no card. */
export function DraftCard({ action, isSaveUnknown }: DraftCardProps): ReactElement | null {
  if (action.actionType === 'query') return null;
  const { name } = DRAFT_TEXT.actions[action.actionType];
  return (
    <View role="group" aria-label={name} style={styles.container}>
      <AppText variant="label" color="textMuted">
        {isSaveUnknown ? DRAFT_TEXT.unknownHeading(name) : DRAFT_TEXT.heading(name)}
      </AppText>
      {renderCard(action)}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm, marginTop: SPACING.xs } });
