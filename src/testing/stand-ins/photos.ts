// A stand-in photo is a file that holds its own size as JSON. Once encoded it ends as a JPEG does, if there is room.

function mockPhotoFile(size, end = []) {
  const { File, Paths } = require('expo-file-system');
  const mark = require('node:crypto').randomUUID();
  const file = new File(Paths.cache, `${mark}.jpg`);
  file.create();
  file.write(Uint8Array.from([...require('node:buffer').Buffer.from(JSON.stringify({ ...size, mark })), ...end]));
  return { uri: file.uri };
}

jest.mock('expo-image-picker', () => {
  const { phone } = require('../phone');
  async function pick() {
    if (phone.pickerDelay > 0)
      await new Promise(resolve => setTimeout(resolve, phone.pickerDelay));
    return { canceled: phone.photos.length === 0, assets: phone.photos.length === 0 ? null : phone.photos.splice(0).map(size => mockPhotoFile(size)) };
  }
  return {
    launchCameraAsync: pick,
    launchImageLibraryAsync: pick,
    getPendingResultAsync: async () => null,
    requestCameraPermissionsAsync: async () => ({ granted: phone.cameraAllowed }),
  };
});

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let { width, height } = JSON.parse(new (require('expo-file-system').File)(uri).textSync());
      const context = {
        resize(size) {
          require('../phone').phone.resizes.push(size);
          const scale = size.width ? size.width / width : size.height / height;
          [width, height] = [width * scale, height * scale];
          return context;
        },
        renderAsync: async () => ({ width, height, saveAsync: async ({ format }) => mockPhotoFile({ width, height, format }, require('../phone').phone.roomForPhotos ? [0xFF, 0xD9] : []), release() {} }),
        release() {},
      };
      return context;
    },
  },
}));
