import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import { IMPORT_TEXT } from '@Constants/Text/imports';
import { LIFE_TEXT as TEXT } from '@Constants/Text/life';
import { SEARCH_TEXT } from '@Constants/Text/search';
import { listAreas } from '@daylark/core';
import { ActionMenu } from '@Features/Life/ActionMenu';
import { AreaFormSheet } from '@Features/Life/AreaFormSheet';
import { useGoalSummaries } from '@Features/Life/hooks/useGoalSummaries';
import { ReorderSheet } from '@Features/Life/ReorderSheet';
import { useProGate } from '@Features/Pro/hooks/useProGate';
import { SyncBanner } from '@Features/Sync/SyncBanner';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSync } from '@Hooks/useSync';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useState } from 'react';

import { AreaGrid } from './Components/AreaGrid';
import { GoalSections } from './Components/GoalSections';
import { OpenImports } from './Components/OpenImports';
import { SuggestedAreas } from './Components/SuggestedAreas';

export function LifeScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { syncRecords, isSyncing } = useSync();
  const runWithinLimit = useProGate();
  const areas = listAreas({ area: useRecordTable('area') });
  const goalSummaries = useGoalSummaries();
  const [openSheet, setOpenSheet] = useState<'newArea' | 'reorder' | null>(null);

  const closeSheet = (): void => setOpenSheet(null);
  const addArea = (): void => runWithinLimit('areas', areas.length, () => setOpenSheet('newArea'));
  const addGoal = (): void => navigation.navigate('GoalEditor');
  const addTask = (): void => navigation.navigate('TaskEditor');
  const openImport = (): void => runWithinLimit('imports', 0, () => navigation.navigate('Import'));
  const openSearch = (): void => navigation.navigate('Search');

  return (
    <Screen
      isTab
      title={TEXT.title}
      left={
        <>
          <IconButton icon="file-import-outline" label={IMPORT_TEXT.title} onPress={openImport} />
          <IconButton icon="magnify" label={SEARCH_TEXT.title} onPress={openSearch} />
        </>
      }
      right={
        <ActionMenu
          icon="plus"
          label={TEXT.add}
          actions={[
            {
              label: TEXT.addTask,
              subtitle: TEXT.addTaskHint,
              icon: 'check-circle-outline',
              onPress: addTask,
            },
            {
              label: TEXT.addGoal,
              subtitle: TEXT.addGoalHint,
              icon: 'flag-outline',
              onPress: addGoal,
            },
            {
              label: TEXT.addArea,
              subtitle: TEXT.addAreaHint,
              icon: 'view-grid-plus-outline',
              onPress: addArea,
            },
            {
              label: IMPORT_TEXT.menuLabel,
              subtitle: IMPORT_TEXT.menuHint,
              icon: 'file-import-outline',
              onPress: openImport,
            },
          ]}
        />
      }
      refreshing={isSyncing}
      onRefresh={() => void syncRecords()}
    >
      <SyncBanner />
      <OpenImports />
      <AreaGrid areas={areas} goalSummaries={goalSummaries} onAddArea={addArea} />
      {goalSummaries.length === 0 && <SuggestedAreas areaCount={areas.length} />}
      <GoalSections summaries={goalSummaries} onAddGoal={addGoal} />
      {goalSummaries.length > 0 && <SuggestedAreas areaCount={areas.length} />}
      {areas.length > 1 && (
        <Button
          variant="text"
          size="small"
          icon="swap-vertical"
          label={TEXT.reorderAreas}
          onPress={() => setOpenSheet('reorder')}
        />
      )}
      <AreaFormSheet visible={openSheet === 'newArea'} onClose={closeSheet} />
      <ReorderSheet
        visible={openSheet === 'reorder'}
        title={TEXT.reorderAreas}
        editType="updateArea"
        rows={areas.map((area) => ({ ...area, icon: AREA_ICON_NAMES[area.icon] }))}
        onClose={closeSheet}
      />
    </Screen>
  );
}
