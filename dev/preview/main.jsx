/* global __API_PORT__ */
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createBrowserServices } from './browserServices';
import { DevPanel } from './DevPanel';
import './preview.css';

const apiUrl = `http://${window.location.hostname}:${__API_PORT__}`;

createRoot(document.getElementById('phone')).render(
  <App services={createBrowserServices(apiUrl)} />,
);
createRoot(document.getElementById('dev-panel')).render(
  <DevPanel apiUrl={apiUrl} />,
);
