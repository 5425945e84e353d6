import { buildReceivedApplication } from './applications';
import { renderApp } from './renderApp';

export const APPLICANTS_PATH = 'collaborations/clinics/applicants';

export function renderApplicants(applicationOverrides, state) {
  const receivedApplications = [buildReceivedApplication(applicationOverrides)];
  return renderApp({
    path: APPLICANTS_PATH,
    state: { receivedApplications, ...state },
  });
}
