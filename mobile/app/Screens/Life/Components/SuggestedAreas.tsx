import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { IconTile } from '@Components/IconTile';
import { useCreateArea } from '@Components/Life/hooks/useCreateArea';
import { useSuggestedAreas } from '@Components/Life/hooks/useSuggestedAreas';
import { SectionHeader } from '@Components/SectionHeader';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import { LIFE_TEXT as TEXT } from '@Constants/Text/life';
import { SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TwoColumnGrid } from './TwoColumnGrid';

export function SuggestedAreas(): ReactElement {
  const suggestions = useSuggestedAreas();
  const createArea = useCreateArea();

  return (
    <>
      <SectionHeader title={TEXT.suggestions} />
      <TwoColumnGrid>
        {suggestions.map((fields) => (
          <Card
            key={fields.name}
            dashed
            color={fields.color}
            label={TEXT.addSuggestion(fields.name)}
            onPress={() => createArea(fields)}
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
  name: { flex: 1, marginLeft: SPACING.sm },
});
