// The entry point of release builds. Debug builds load dev/phone.js.
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createPhoneServices } from './src/services/phoneServices';

/** The native project passes `apiUrl` from its API_URL build setting. */
function Root({ apiUrl }) {
  const [services] = useState(() => createPhoneServices(apiUrl));
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
