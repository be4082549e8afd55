import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { TwoColumnGrid } from '@Components/TwoColumnGrid';
import { AREA_TEXT } from '@Constants/Text/areas';
import { SPACING } from '@Constants/Theme';
import type { Area, GoalSummary } from '@daylark/core';
import { AreaCard } from '@Features/Life/AreaCard';
import { useAreaContents } from '@Features/Life/hooks/useAreaContents';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

type AreaTileProps = { area: Area; goalSummaries: GoalSummary[] };

type AreaGridProps = { areas: Area[]; goalSummaries: GoalSummary[]; onAddArea: () => void };

const AreaTile = memo(function AreaTile({ area, goalSummaries }: AreaTileProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const contents = useAreaContents(area.id, goalSummaries);

  function openArea(): void {
    const [firstBoard, secondBoard] = contents.boards;
    if (firstBoard && !secondBoard) navigation.navigate('Board', { boardId: firstBoard.id });
    else navigation.navigate('Area', { areaId: area.id });
  }

  return <AreaCard layout="tile" area={area} contents={contents} onPress={openArea} />;
});

/** A "New area" tile completes an odd last row. */
export function AreaGrid({ areas, goalSummaries, onAddArea }: AreaGridProps): ReactElement {
  return (
    <TwoColumnGrid>
      {areas.map((area) => (
        <AreaTile key={area.id} area={area} goalSummaries={goalSummaries} />
      ))}
      {areas.length % 2 === 1 && (
        <Card dashed onPress={onAddArea} style={styles.newArea}>
          <Icon name="plus-circle-outline" size={32} color="textMuted" />
          <AppText variant="label" color="textMuted">
            {AREA_TEXT.newTitle}
          </AppText>
        </Card>
      )}
    </TwoColumnGrid>
  );
}

const styles = StyleSheet.create({
  newArea: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: 'transparent',
  },
});
