import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const POSITION_OPTIONS = {
  accuracy: { android: 'low', ios: 'kilometer' },
  timeout: 15_000,
  maximumAge: 600_000,
};

async function requestPermission() {
  const result =
    Platform.OS === 'android'
      ? await PermissionsAndroid.request(
          PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
        )
      : await Geolocation.requestAuthorization('whenInUse');
  return result === 'granted';
}

export const location = {
  /** Resolves to `{latitude, longitude}`, or to null when permission is refused. */
  async getCoordinates() {
    if (!(await requestPermission())) {
      return null;
    }
    const position = await new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
    );
    return position.coords;
  },
};
