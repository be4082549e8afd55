import { Button } from '@Components/Button';
import { SectionHeader } from '@Components/SectionHeader';
import { HOME_TEXT } from '@Constants/Text/home';
import type { TaskRisk } from '@daylark/core';
import { TaskRiskCard } from '@Features/Planning/TaskRiskCard';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { styles } from '../styles';

const TEXT = HOME_TEXT.tasks;

export function DueSoonHeader({ risks }: { risks: readonly TaskRisk[] }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <View style={styles.section}>
      <SectionHeader
        title={TEXT.title}
        right={
          <Button
            variant="text"
            size="small"
            label={TEXT.seeAll}
            aria-label={TEXT.seeAllLabel}
            onPress={() => navigation.navigate('Tasks')}
            style={styles.sectionAction}
          />
        }
      />
      {risks.map((risk) => (
        <TaskRiskCard key={risk.taskId} risk={risk} />
      ))}
    </View>
  );
}
