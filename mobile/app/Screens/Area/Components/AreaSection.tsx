import { IconButton } from '@Components/IconButton';
import { SectionHeader } from '@Components/SectionHeader';
import { SPACING } from '@Constants/Theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type AreaSectionProps = { title: string; addLabel: string; onAdd: () => void; children: ReactNode };

export function AreaSection({ title, addLabel, onAdd, children }: AreaSectionProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <SectionHeader
        title={title}
        right={<IconButton icon="plus" label={addLabel} onPress={onAdd} />}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
