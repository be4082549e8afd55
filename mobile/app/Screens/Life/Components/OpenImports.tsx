import { useImportUploads } from '@Features/Imports/hooks/useImportUploads';
import { useOpenImports } from '@Features/Imports/hooks/useOpenImports';
import { ImportStatusCard } from '@Features/Imports/ImportStatusCard';
import { useNavigation } from '@react-navigation/native';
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
