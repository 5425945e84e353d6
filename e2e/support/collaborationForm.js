const moment = require('moment');
const { getField, pressButton } = require('./locators');

const DEFAULT_FIELDS = {
  title: 'Booking app for rural clinics',
  type: 'Project',
  need: 'Twelve clinics still book by phone.',
};
const FIELDS_WITHOUT_TEMPLATE = {
  roles: [{ name: 'Product designer', skills: ['Figma'] }],
  model: 'Paid',
};

function chooseOption(page, label) {
  return page.getByRole('radio', { name: new RegExp(`^${label}`) }).click();
}

/** Moves the calendar on by one month, which must be `monthOffset` months from now, and picks `day`. */
async function chooseDate(page, label, { monthOffset, day }) {
  await page.getByRole('button', { name: `${label}, ` }).click();
  await pressButton(page, 'Next month');
  const date = moment().add(monthOffset, 'months').date(day);
  await chooseOption(page, date.format('MMMM D, YYYY'));
}

async function addRole(page, { name, skills = [], seats = 1 }) {
  await page.getByRole('button', { name: /^Add (a|another) role$/ }).click();
  await getField(page, 'Role').fill(name);
  await getField(page, 'Skills').fill(`${skills.join(', ')},`);
  for (let seatCount = 1; seatCount < seats; seatCount++) {
    await pressButton(page, 'Add a seat');
  }
}

/**
 * Fills the open form up to its last step. `type` and `model` are the labels on screen, and `roles`
 * holds `{name, skills, seats}`. With `useTemplate`, the type's template supplies the roles, the
 * model and the dates, and `roles` adds to them.
 */
async function fillCollaborationForm(page, fields = {}) {
  const {
    title,
    type,
    need,
    useTemplate,
    roles = [],
    model,
    termsNote,
  } = {
    ...DEFAULT_FIELDS,
    ...(!fields.useTemplate && FIELDS_WITHOUT_TEMPLATE),
    ...fields,
  };
  await chooseOption(page, type);
  if (useTemplate) {
    await pressButton(page, 'Use template');
  }
  await getField(page, 'Title').fill(title);
  await getField(page, 'What you need').fill(need);
  await pressButton(page, 'Next');

  for (const role of roles) {
    await addRole(page, role);
  }
  await pressButton(page, 'Next');

  if (model) {
    await chooseOption(page, model);
  }
  await getField(page, 'Terms (optional)').fill(termsNote ?? '');
  await pressButton(page, 'Next');

  if (!useTemplate) {
    await chooseDate(page, 'Start date', { monthOffset: 1, day: 10 });
    await chooseDate(page, 'Target end date', { monthOffset: 2, day: 20 });
  }
}

/** Fills and publishes the open form, and waits for Detail. */
async function publishThroughForm(page, fields) {
  await fillCollaborationForm(page, fields);
  await pressButton(page, 'Publish');
  await page.getByRole('button', { name: 'Open Workspace' }).waitFor();
}

module.exports = {
  NEW_COLLABORATION_PATH: '/collaboration-form',
  fillCollaborationForm,
  publishThroughForm,
};
