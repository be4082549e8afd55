import { installNativeModules } from '../../test/nativeModules';
import { CANCELLED_PICK } from '../../test/nativeShapes';

const imagePicker = {
  launchImageLibraryAsync: async () => CANCELLED_PICK,
  launchCameraAsync: jest.fn(async () => CANCELLED_PICK),
  requestCameraPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
};
installNativeModules({
  ExpoDocumentPicker: { getDocumentAsync: async () => CANCELLED_PICK },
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
