import { IconButton } from '@Components/IconButton';
import { ItemCard } from '@Components/ItemCard';
import { ProgressBar } from '@Components/ProgressBar';
import { IMPORT_TEXT } from '@Constants/Text/imports';
import type { ThemeColor } from '@Constants/Theme';
import type { ImportSummary } from '@daylark/core';
import type { ReactElement } from 'react';

import { useImportUploads } from './hooks/useImportUploads';
import type { ImportUpload } from './ImportUploadsProvider';
import { PhotoThumbnail } from './PhotoThumbnail';

const TEXT = IMPORT_TEXT.progress;

export type OpenImport = ImportUpload | ImportSummary;

type ImportStatusCardProps = { openImport: OpenImport; onPress?: () => void };

type StatusDisplay = { text: string; color: ThemeColor; progress?: number };

const FAILED_DISPLAY: StatusDisplay = { text: TEXT.failed, color: 'error' };

function getUploadDisplay({ error, sentFraction }: ImportUpload): StatusDisplay {
  if (error) return FAILED_DISPLAY;
  const text = sentFraction < 1 ? TEXT.formatUpload(sentFraction) : TEXT.checking;
  return { text, color: 'accentBlue', progress: sentFraction };
}

function getJobDisplay({ status, pageCount, readPageCount }: ImportSummary): StatusDisplay {
  if (status === 'failed') return FAILED_DISPLAY;
  if (status !== 'processing') return { text: TEXT.ready, color: 'success' };
  return {
    text:
      readPageCount < pageCount ? TEXT.formatPage(readPageCount + 1, pageCount) : TEXT.findingDates,
    color: 'accentViolet',
    // Extraction is one more step after the pages, and the running step counts as half done.
    progress: (readPageCount + 0.5) / (pageCount + 1),
  };
}

export function ImportStatusCard({ openImport, onPress }: ImportStatusCardProps): ReactElement {
  const { text, color, progress } =
    'status' in openImport ? getJobDisplay(openImport) : getUploadDisplay(openImport);
  const thumbnailUri = useImportUploads().thumbnailUris.get(openImport.id);
  return (
    <ItemCard
      color={color}
      icon={openImport.kind === 'pdf' ? 'file-document-outline' : 'image-outline'}
      thumbnail={thumbnailUri ? <PhotoThumbnail uri={thumbnailUri} color={color} /> : undefined}
      title={openImport.fileName}
      subtitle={text}
      right={
        onPress && (
          <IconButton
            variant="plain"
            icon="chevron-right"
            color="textMuted"
            label={TEXT.open}
            onPress={onPress}
          />
        )
      }
      onPress={onPress}
    >
      {progress !== undefined && <ProgressBar value={progress} color={color} label={text} />}
    </ItemCard>
  );
}
