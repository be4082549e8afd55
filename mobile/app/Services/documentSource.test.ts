import { File } from 'expo-file-system';

import { installNativeModules } from '../../test/nativeModules';
import { CANCELLED_PICK, PDF_PICK, PHOTO_PICK } from '../../test/nativeShapes';

const imagePicker = {
  launchImageLibraryAsync: jest.fn(async () => CANCELLED_PICK),
  launchCameraAsync: jest.fn(async () => CANCELLED_PICK),
  requestCameraPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
};
const documentPicker = { getDocumentAsync: jest.fn(async () => CANCELLED_PICK) };

/** The saved file's name records the resize and the format that the adapter asked for. */
function manipulate(uri) {
  const { width, height } = PHOTO_PICK.assets.find((asset) => asset.uri === uri);
  let size = 'original';
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/${size}.${format}` });
  return {
    resize: (options) => void (size = Object.entries(options).flat().join('-')),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
}

installNativeModules({
  ExpoDocumentPicker: documentPicker,
  ExpoImageManipulator: { manipulate },
  ExponentImagePicker: imagePicker,
});
jest.mock('react-native-document-scanner-plugin', () => ({
  scanDocument: async () => ({ status: 'cancel' }),
}));
const documentSource = jest.requireActual('./documentSource').createDocumentSource();

test.each(['pdf', 'library', 'camera', 'scanner'])(
  'cancelling %s picks no file',
  async (source) => {
    expect(await documentSource.pickFiles(source)).toEqual([]);
  },
);

test('a refused camera is reported and not opened', async () => {
  imagePicker.launchCameraAsync.mockClear();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    granted: false,
  });

  expect(await documentSource.pickFiles('camera')).toBeNull();
  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a picked PDF keeps its name and gives its size', async () => {
  const [{ uri }] = PDF_PICK.assets;
  new File(uri).create({ intermediates: true });
  new File(uri).write('%PDF-1.7');
  documentPicker.getDocumentAsync.mockResolvedValueOnce(PDF_PICK);

  expect(await documentSource.pickFiles('pdf')).toEqual([
    {
      name: 'Syllabus.pdf',
      byteCount: 8,
      uri,
      type: 'application/pdf',
    },
  ]);
});

test('picked photos become JPEG pages in order, and only a large one shrinks', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValueOnce(PHOTO_PICK);

  const files = await documentSource.pickFiles('library');

  expect(await Promise.all(files.map(documentSource.getContent))).toEqual([
    { uri: 'file:///cache/height-2400.jpeg', name: 'page-1.jpg', type: 'image/jpeg' },
    { uri: 'file:///cache/original.jpeg', name: 'page-2.jpg', type: 'image/jpeg' },
  ]);
});
