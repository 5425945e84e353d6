// Prints the time from launch until a screen shows its data. It has no pass mark.
const { randomUUID } = require('node:crypto');
const { publishCollaboration, signInDemoMember } = require('../support/api');
const { test } = require('../support/fixtures');

const ROUND_COUNT = 5;
const ITEM_COUNTS = [3, 100];

test.use({ hasDemoData: true });

/** Runs in the page. Resolves to the milliseconds between loading the script and showing `text`. */
function getTimeUntilText(text) {
  const [navigation] = performance.getEntriesByType('navigation');
  return (
    document.body.textContent.includes(text) &&
    performance.now() - navigation.domContentLoadedEventStart
  );
}

async function printScreenTime(openApp, member, { name, path, text }) {
  const samples = [];
  for (let round = 0; round < ROUND_COUNT; round++) {
    const page = await openApp(member, path);
    samples.push(
      await (await page.waitForFunction(getTimeUntilText, text)).jsonValue(),
    );
    await page.close();
  }
  const median = samples.sort((first, second) => first - second)[
    Math.floor(ROUND_COUNT / 2)
  ];
  console.log(`${name}: ${Math.round(median)} ms`);
}

async function createScreens(member, itemCount) {
  const collaboration = await publishCollaboration(member);
  const path = `/collaborations/${collaboration.id}`;
  const author = await signInDemoMember('jun');
  const thread = await author.api.post('/threads', {
    kind: 'question',
    title: 'How do I price this?',
    body: 'Details.',
  });
  for (let index = 0; index < itemCount; index++) {
    await member.api.post(`${path}/tasks`, {
      clientId: randomUUID(),
      title: `Timed task ${index}`,
    });
    await member.api.post(`${path}/messages`, {
      clientId: randomUUID(),
      body: `Timed message ${index}`,
    });
    await member.api.post(`/threads/${thread.id}/answers`, {
      body: `Timed answer ${index}`,
    });
  }
  return [
    {
      name: `${itemCount} tasks`,
      path: `${path}/workspace`,
      text: 'Timed task',
    },
    {
      name: `${itemCount} messages`,
      path: `${path}/workspace?tab=Discussion`,
      text: 'Timed message',
    },
    {
      name: `${itemCount} answers`,
      path: `/threads/${thread.id}`,
      text: 'Timed answer',
    },
  ];
}

test('screens with the demo data', async ({ openApp }) => {
  const maya = await signInDemoMember('maya');
  const [match] = (await maya.api.get('/collaborations')).items;
  const screens = [
    { name: 'Discover', path: '/', text: 'seats open' },
    { name: 'Detail', path: `/collaborations/${match.id}`, text: 'Milestones' },
    {
      name: 'My collaborations',
      path: '/collaborations',
      text: 'Urban heat study',
    },
    { name: 'To review', path: '/to-review', text: 'Mei Tanaka' },
    { name: 'Activity', path: '/activity', text: 'applied' },
    { name: 'Community', path: '/community', text: ' threads' },
    { name: 'Trust Profile', path: '/profile', text: 'in 90 days' },
    { name: 'Plans', path: '/plans', text: '/ month' },
  ];
  for (const screen of screens) {
    await printScreenTime(openApp, maya, screen);
  }
});

test('screens with few and many items', async ({ openApp }) => {
  const nadia = await signInDemoMember('nadia');
  for (const itemCount of ITEM_COUNTS) {
    for (const screen of await createScreens(nadia, itemCount)) {
      await printScreenTime(openApp, nadia, screen);
    }
  }
});
