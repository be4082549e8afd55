import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { SCHEDULING_TEXT as TEXT } from '@Constants/Text/scheduling';
import { SPACING } from '@Constants/Theme';
import { formatDuration, type GoalProposal } from '@daylark/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

type NoFreeTimeCardProps = { proposal: GoalProposal; onSelect: (sessionMin: number) => void };

function getAdvice({ outcome, shorterSessionMins, sessions }: GoalProposal): string {
  if (shorterSessionMins.length > 0) return TEXT.shorterSessionsFit;
  if (outcome === 'bookedNextWeek') return TEXT.bookedNextWeek.text;
  return sessions.length > 0 ? TEXT.nextWeekFits : TEXT.nothingFits;
}

export function NoFreeTimeCard({ proposal, onSelect }: NoFreeTimeCardProps): ReactElement {
  const isBooked = proposal.outcome === 'bookedNextWeek';
  const color = isBooked ? 'success' : 'warning';
  return (
    <Card color={color} style={styles.card}>
      <AppText variant="bodyStrong" color={color}>
        {isBooked ? TEXT.bookedNextWeek.title : TEXT.noFreeTime}
      </AppText>
      <AppText variant="label">{getAdvice(proposal)}</AppText>
      <ChipRow>
        {proposal.shorterSessionMins.map((sessionMin) => (
          <Chip
            key={sessionMin}
            label={formatDuration(sessionMin)}
            aria-label={TEXT.shorterSession(formatDuration(sessionMin))}
            onPress={() => onSelect(sessionMin)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
