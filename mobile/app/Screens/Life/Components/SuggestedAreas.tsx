import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { IconTile } from '@Components/IconTile';
import { SectionHeader } from '@Components/SectionHeader';
import { TwoColumnGrid } from '@Components/TwoColumnGrid';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import { LIFE_TEXT as TEXT } from '@Constants/Text/life';
import { SPACING } from '@Constants/Theme';
import { type AreaFields, useCreateArea } from '@Features/Life/hooks/useCreateArea';
import { useSuggestedAreas } from '@Features/Life/hooks/useSuggestedAreas';
import { useProGate } from '@Features/Pro/hooks/useProGate';
import { usePreference } from '@Hooks/usePreference';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Appears while there is one area and, once a suggestion is picked, stays until it is closed. */
export function SuggestedAreas({ areaCount }: { areaCount: number }): ReactElement | null {
  const suggestions = useSuggestedAreas();
  const createArea = useCreateArea();
  const runWithinLimit = useProGate();
  const [isPicking, setIsPicking] = usePreference('isPickingAreas', false);
  if (suggestions.length === 0 || (areaCount > 1 && !isPicking)) return null;

  function pickSuggestion(fields: AreaFields): void {
    setIsPicking(true);
    runWithinLimit('areas', areaCount, () => createArea(fields));
  }

  return (
    <>
      <SectionHeader
        title={TEXT.suggestions}
        right={
          areaCount > 1 && (
            <Button
              variant="text"
              size="small"
              label={TEXT.hide}
              aria-label={TEXT.hideSuggestions}
              onPress={() => setIsPicking(false)}
              style={styles.hide}
            />
          )
        }
      />
      <TwoColumnGrid>
        {suggestions.map((fields) => (
          <Card
            key={fields.name}
            dashed
            color={fields.color}
            label={TEXT.addSuggestion(fields.name)}
            onPress={() => pickSuggestion(fields)}
            style={styles.card}
          >
            <IconTile round size={32} icon={AREA_ICON_NAMES[fields.icon]} color={fields.color} />
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {fields.name}
            </AppText>
            <Icon name="plus" size={18} color="textMuted" />
          </Card>
        ))}
      </TwoColumnGrid>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  hide: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
  name: { flex: 1, marginLeft: SPACING.sm },
});
