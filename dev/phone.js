// The entry point of debug builds: the phone's real adapters, with the billing fake.
import axios from 'axios';
import { useEffect, useState } from 'react';
import {
  Alert,
  AppRegistry,
  DevSettings,
  TurboModuleRegistry,
} from 'react-native';
import { name } from '../app.json';
import { App } from '../src/App';
import { createPhoneServices } from '../src/services/phoneServices';
import { createStore } from '../src/store/createStore';
import { startSession } from '../src/store/session';
import {
  BILLING_OUTCOMES,
  createFakeBilling,
  setBillingOutcome,
} from './fakeBilling';

const DEV_API_PORT = 8000;
const DEMO_EMAIL = 'maya@example.com';

/** The dev API runs on the computer that served this bundle. */
function getDevApiUrl() {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  // Without Metro, an iPhone runs an embedded bundle, whose `file:` URL has no host.
  const host = new URL(scriptURL).hostname || 'localhost';
  return `http://${host}:${DEV_API_PORT}`;
}

function createDevServices(apiUrl) {
  const services = createPhoneServices(apiUrl);
  const billing = createFakeBilling({
    store: services.billing.store,
    showMessage: message => Alert.alert('Fake store', message),
  });
  return { ...services, billing };
}

function addDevMenuItems(apiUrl) {
  DevSettings.addMenuItem('Show the latest mail', async () => {
    const [mail] = (await axios.get(`${apiUrl}/dev/mail`)).data.items;
    Alert.alert(mail?.subject ?? 'No mail yet', mail?.text);
  });
  DevSettings.addMenuItem('Sign in as Maya', async () => {
    const response = await axios.post(`${apiUrl}/dev/sign-in`, {
      email: DEMO_EMAIL,
    });
    await createStore().dispatch(startSession(response.data));
    DevSettings.reload();
  });
  for (const outcome of BILLING_OUTCOMES) {
    DevSettings.addMenuItem(`Fake store: ${outcome}`, () =>
      setBillingOutcome(outcome),
    );
  }
}

/** `apiUrl` is the API_URL build setting, which a debug build may leave empty. */
function DevRoot({ apiUrl }) {
  const [services] = useState(() =>
    createDevServices(apiUrl || getDevApiUrl()),
  );
  useEffect(() => addDevMenuItems(services.transport.baseUrl), [services]);
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => DevRoot);
