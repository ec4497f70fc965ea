export const resizeImage = jest.fn();

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate: () => ({
    resize: resizeImage,
    release: jest.fn(),
    renderAsync: async () => ({
      release: jest.fn(),
      saveAsync: async () => ({ base64: 'AQID' }),
    }),
  }),
};
