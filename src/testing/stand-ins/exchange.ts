jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    const { File, Paths } = require('expo-file-system');
    const assets = require('../phone').phone.documents.splice(0).map(({ name, bytes }) => {
      const file = new File(Paths.cache, 'DocumentPicker', require('node:crypto').randomUUID());
      file.create({ intermediates: true });
      file.write(bytes);
      return { name, uri: file.uri };
    });
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
}));

jest.mock('expo-sharing', () => ({
  async shareAsync(uri) {
    const file = new (require('expo-file-system').File)(uri);
    require('../phone').phone.shared.push({ name: file.name, bytes: await file.bytes() });
  },
}));
