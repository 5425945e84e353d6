import { billing } from './billing';
import { imagePicker } from './imagePicker';
import { location } from './location';
import { network } from './network';
import { sharing } from './sharing';
import { createTransport } from './transport';

/** The phone's real adapters, for the API at `apiUrl`. */
export function createPhoneServices(apiUrl) {
  return {
    transport: createTransport(apiUrl),
    network,
    location,
    sharing,
    imagePicker,
    billing,
  };
}
