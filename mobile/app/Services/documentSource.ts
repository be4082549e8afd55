import { INPUT_LIMITS } from '@daylark/core';
import type { DocumentFile, DocumentSource } from '@Types/services';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import DocumentScanner from 'react-native-document-scanner-plugin';

import { compressPhoto } from './compressPhoto';

const PDF_TYPE = 'application/pdf';

function toDocumentFile(uri: string, name: string, type: string): DocumentFile {
  return { name, byteCount: new File(uri).size, uri, type };
}

/** One at a time, since a decoded photo takes tens of megabytes. */
async function compressPhotos(uris: readonly string[]): Promise<DocumentFile[]> {
  const files: DocumentFile[] = [];
  for (const uri of uris) {
    const imageUri = await compressPhoto(uri);
    const name = `page-${files.length + 1}.jpg`;
    files.push({ ...toDocumentFile(imageUri, name, 'image/jpeg'), imageUri });
  }
  return files;
}

function compressPickedPhotos({ assets }: ImagePickerResult): Promise<DocumentFile[]> {
  return compressPhotos(assets?.map(({ uri }) => uri) ?? []);
}

async function pickPdf(): Promise<DocumentFile[]> {
  const { assets } = await getDocumentAsync({ type: PDF_TYPE });
  return assets?.map(({ uri, name }) => toDocumentFile(uri, name, PDF_TYPE)) ?? [];
}

async function pickLibraryPhotos(): Promise<DocumentFile[]> {
  return compressPickedPhotos(
    await launchImageLibraryAsync({
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: INPUT_LIMITS.importPages,
    }),
  );
}

async function scanPages(): Promise<DocumentFile[]> {
  const scan = await DocumentScanner.scanDocument({ maxNumDocuments: INPUT_LIMITS.importPages });
  return compressPhotos(scan.scannedImages ?? []);
}

export function createDocumentSource(): DocumentSource {
  return {
    getContent: ({ uri, name, type }) => Promise.resolve({ uri, name, type }),
    async pickFiles(sourceName) {
      if (sourceName === 'pdf') return pickPdf();
      if (sourceName === 'library') return pickLibraryPhotos();
      if (!(await requestCameraPermissionsAsync()).granted) return null;
      return sourceName === 'scanner'
        ? scanPages()
        : compressPickedPhotos(await launchCameraAsync());
    },
  };
}
