import { useImportUploads } from '@Hooks/useImportUploads';
import { useNavigation } from '@react-navigation/native';
import { ImportStatusCard } from '@Screens/Import/Components/ImportStatusCard';
import { useOpenImports } from '@Screens/Import/hooks/useOpenImports';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';

export function OpenImports(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { uploads } = useImportUploads();
  const jobs = useOpenImports().filter((job) => !uploads.some(({ id }) => id === job.id));

  return (
    <>
      {[...uploads, ...jobs].map((openImport) => (
        <ImportStatusCard
          key={openImport.id}
          openImport={openImport}
          onPress={() => navigation.navigate('Import', { importId: openImport.id })}
        />
      ))}
    </>
  );
}
