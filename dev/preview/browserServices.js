import { createTransport } from '../../src/services/transport';
import { createFakeBilling } from '../fakeBilling';
import { imagePicker } from './imagePicker';

const network = {
  addListener(listener) {
    const reportStatus = () => listener(navigator.onLine);
    reportStatus();
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    return () => {
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};

const location = {
  getCoordinates: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        position => resolve(position.coords),
        error =>
          error.code === error.PERMISSION_DENIED
            ? resolve(null)
            : reject(error),
        { timeout: 15_000 },
      ),
    ),
};

const sharing = {
  copyText: text => navigator.clipboard.writeText(text),
  // A desktop browser has no share sheet.
  shareText: text => navigator.clipboard.writeText(text),
  openUrl: url => window.open(url, '_blank', 'noopener'),
};

// eslint-disable-next-line no-alert
const billing = createFakeBilling({ showMessage: message => alert(message) });

export function createBrowserServices(apiUrl) {
  return {
    transport: createTransport(apiUrl),
    network,
    location,
    sharing,
    imagePicker,
    billing,
  };
}
