import { launchImageLibrary } from 'react-native-image-picker';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // The server keeps a 320-pixel square, which a photo as wide as 3:1 still fills.
  maxWidth: 960,
  maxHeight: 960,
  // The server does not read HEIC. These two options make both platforms re-encode it as JPEG.
  assetRepresentationMode: 'compatible',
  quality: 0.9,
};

export const imagePicker = {
  /** Resolves to the chosen photo as a Blob, or to null when the member cancels. */
  async pickPhoto() {
    const { didCancel, errorCode, errorMessage, assets } =
      await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new Error(`launchImageLibrary: ${errorMessage ?? errorCode}`);
    }
    const response = await fetch(assets[0].uri);
    return response.blob();
  },
};
