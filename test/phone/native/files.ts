// Libraries that need their native half as soon as they are imported.
jest.doMock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => false,
}));
for (const name of [
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-pdf',
  'react-native-video',
]) {
  jest.doMock(name, () => ({}));
}
