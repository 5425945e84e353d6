import { launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

test('the chosen file is read as a Blob', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'data:image/jpeg,photo' }],
  });

  const photo = await imagePicker.pickPhoto();

  expect(await photo.text()).toBe('photo');
});

test('cancelling resolves to null', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickPhoto()).toBeNull();
});

test('a picker error rejects', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(imagePicker.pickPhoto()).rejects.toThrow('permission');
});
