const { createMember } = require('./api');

function postThread(author, fields) {
  return author.api.post('/threads', {
    kind: 'question',
    title: 'How do you split equity?',
    body: 'A developer wants to join six months in.',
    ...fields,
  });
}

async function reportAsNewMembers(targetType, targetId, reporterCount) {
  for (let index = 0; index < reporterCount; index += 1) {
    const reporter = await createMember();
    await reporter.api.post('/reports', {
      targetType,
      targetId,
      reason: 'Spam',
    });
  }
}

module.exports = { postThread, reportAsNewMembers };
