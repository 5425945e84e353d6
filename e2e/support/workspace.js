const { createMember, joinRole, publishCollaboration } = require('./api');
const { getField, pressButton } = require('./locators');

/** Returns an in-progress collaboration's API path and workspace link, with its owner and one member. */
async function startTeam(collaborationFields, memberProfile) {
  const owner = await createMember({ displayName: 'Nadia Okafor' });
  const member = await createMember({
    displayName: 'Jun Watanabe',
    ...memberProfile,
  });
  const { id, roles } = await publishCollaboration(owner, collaborationFields);
  const apiPath = `/collaborations/${id}`;
  await joinRole(owner, member, roles[0]);
  await owner.api.post(`${apiPath}/start`);
  return { owner, member, apiPath, link: `${apiPath}/workspace` };
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function addTask(page, title) {
  await getField(page, 'Add a task').fill(title);
  await pressButton(page, 'Add task');
}

async function sendMessage(page, body) {
  await getField(page, 'Message the team').fill(body);
  await pressButton(page, 'Send');
}

function getPendingTag(page) {
  return page.getByText('pending', { exact: true });
}

module.exports = { addTask, getPendingTag, openTab, sendMessage, startTeam };
