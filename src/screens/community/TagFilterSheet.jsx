import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePopularThreadTags } from '../../api/threads';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { SearchInput } from '../../components/controls/SearchInput';
import { Text } from '../../components/display/Text';
import { QueryFallback } from '../../components/feedback/QueryState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Sheet } from '../../components/layout/Sheet';
import { appendTags } from '../../utils/tags';
import { normalizeKey } from '../../utils/text';

export function TagFilterSheet({ onSelect, onClose }) {
  const { t } = useTranslation('community');
  const [text, setText] = useState('');
  const query = usePopularThreadTags();
  const matchingNames = (query.data ?? []).filter(name =>
    normalizeKey(name).includes(normalizeKey(text)),
  );
  // The typed text is offered too, because only the most used tags are listed.
  const names = appendTags(matchingNames, text);

  return (
    <Sheet title={t('tagFilter.title')} onClose={onClose}>
      <SearchInput
        placeholder={t('tagFilter.search')}
        value={text}
        onChangeText={setText}
      />
      {names.length > 0 && (
        <ChipGroup>
          {names.map(name => (
            <Chip
              key={name}
              label={name}
              onPress={() => {
                onClose();
                onSelect(name);
              }}
            />
          ))}
        </ChipGroup>
      )}
      {names.length === 0 &&
        (query.data ? (
          <Text color="muted">{t('tagFilter.empty')}</Text>
        ) : (
          <QueryFallback query={query} skeleton={<Skeleton cardCount={1} />} />
        ))}
    </Sheet>
  );
}
