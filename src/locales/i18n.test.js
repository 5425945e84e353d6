import { t } from 'i18next';
import './i18n';

test.each(['<b>Tom & Co</b>', '$t(actions.back)', '{{name}}', "$& costs $'"])(
  'the interpolated text %s stays text',
  name => {
    expect(t('tags.add', { name })).toBe(`Add ${name}`);
  },
);
