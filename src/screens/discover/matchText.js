import { getFixedT } from 'i18next';
import { joinFacts } from '../../utils/facts';

const t = (key, options) => getFixedT(null, 'discover')(key, options);

function joinPhrases(phrases) {
  if (phrases.length < 2) {
    return phrases[0];
  }
  return t(phrases.length === 2 ? 'match.pair' : 'match.series', {
    first: phrases.slice(0, -1).join(', '),
    last: phrases[phrases.length - 1],
  });
}

/** "It needs 2 of your skills and is remote." Null if only the location matches. */
export function describeMatch({ skills, interests, sameCity, remote }) {
  if (skills.length === 0 && interests.length === 0) {
    return null;
  }
  const phrases = [
    skills.length > 0 && t('match.skills', { count: skills.length }),
    interests.length > 0 &&
      t('match.interests', { names: joinPhrases(interests) }),
    sameCity ? t('match.sameCity') : remote && t('match.remote'),
  ];
  return t('match.sentence', { reasons: joinPhrases(phrases.filter(Boolean)) });
}

/** "Figma, UX research · Start a business · Cycling" */
export function summarizeRecommendation({ skills, interests, goals }) {
  return joinFacts(
    skills.join(', '),
    goals.length > 0 && t(`goals.${goals[0]}`),
    interests.join(', '),
  );
}

/** "Project · Paid · Remote". A draft can lack any part. */
export function summarizeTerms({ type, model, remote, city }) {
  return joinFacts(
    type && t(`types.${type}`),
    model && t(`models.${model}`),
    remote ? t('remote') : city,
  );
}
