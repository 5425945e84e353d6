const { randomUUID } = require('node:crypto');
const { API_URL } = require('./addresses');

const PASSWORD = 'correct horse';

/** Returns `{get, post, put, patch, delete}`. Each resolves to the body, and rejects on an error status. */
function createApiClient(token) {
  async function sendRequest(method, path, body) {
    const response = await fetch(API_URL + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map(method => [
      method,
      (path, body) => sendRequest(method.toUpperCase(), path, body),
    ]),
  );
}

const anonymousApi = createApiClient();

async function readMail(email) {
  return (await anonymousApi.get(`/dev/mail?to=${encodeURIComponent(email)}`))
    .items;
}

async function readCode(email) {
  const [mail] = await readMail(email);
  return mail.text.match(/\d{6}/)[0];
}

function createMemberHandle({ token, member }) {
  return {
    id: member.id,
    email: member.email,
    token,
    api: createApiClient(token),
  };
}

/** Signs up and onboards a member through the API. */
async function createMember(profile) {
  const email = `${randomUUID()}@example.com`;
  const challenge = await anonymousApi.post('/auth/signup', {
    email,
    password: PASSWORD,
  });
  const code = await readCode(email);
  const member = createMemberHandle(
    await anonymousApi.post('/auth/code/verify', { ...challenge, code }),
  );
  await member.api.patch('/members/me', {
    displayName: 'Sam Lee',
    skills: ['Writing'],
    ...profile,
  });
  return member;
}

/** `key` names a member of the demo data, such as 'maya'. */
async function signInDemoMember(key) {
  return createMemberHandle(
    await anonymousApi.post('/dev/sign-in', { email: `${key}@example.com` }),
  );
}

async function publishCollaboration(owner, fields) {
  const draft = await owner.api.post('/collaborations', {
    title: 'Booking app for rural clinics',
    type: 'project',
    need: 'Twelve clinics still book by phone.',
    remote: true,
    model: 'paid',
    startDate: '2027-02-01',
    targetEndDate: '2027-05-30',
    roles: [{ name: 'Product designer', skills: ['Figma'], seats: 1 }],
    ...fields,
  });
  return owner.api.post(`/collaborations/${draft.id}/publish`);
}

function applyToRole(member, role, pitch = 'I would like to help.') {
  return member.api.post(`/roles/${role.id}/applications`, { pitch });
}

async function joinRole(owner, member, role) {
  const application = await applyToRole(member, role);
  await owner.api.post(`/applications/${application.id}/accept`);
}

module.exports = {
  PASSWORD,
  anonymousApi,
  applyToRole,
  createMember,
  joinRole,
  publishCollaboration,
  readCode,
  readMail,
  signInDemoMember,
};
