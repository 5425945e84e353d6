import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTagSuggestions } from '../../api/tags';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { toggleItem } from '../../utils/arrays';
import { appendTags, includesTag, TAG_SEPARATORS } from '../../utils/tags';
import { normalizeKey } from '../../utils/text';
import { Chip, ChipGroup } from '../controls/Chip';
import { TextInput } from '../controls/TextInput';
import { Text } from '../display/Text';
import { FieldFrame } from './FieldFrame';

const MAX_QUERY_LENGTH = 40;

function isSameList(first, second) {
  return first.join() === second.join();
}

function useSuggestedNames({ kind, text, tags, count }) {
  const query = useDebouncedValue(
    [...text.trim()].slice(0, MAX_QUERY_LENGTH).join(''),
  );
  const { data: names = [] } = useTagSuggestions(kind, query);
  const matchingNames = names.filter(name =>
    normalizeKey(name).includes(normalizeKey(text)),
  );
  const newNames = matchingNames
    .filter(name => !includesTag(tags, name))
    .slice(0, count);
  return includesTag(tags, text) ? newNames : appendTags(newNames, text);
}

function SelectedTags({ tags, onRemove }) {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {tags.map(name => (
        <Chip
          key={name}
          label={name}
          trailingIcon="close"
          isSelected
          aria-label={t('tags.remove', { name })}
          onPress={() => onRemove(name)}
        />
      ))}
    </ChipGroup>
  );
}

/**
 * Picks tags from suggestions or typed text. `kind` is 'skill' or 'interest'.
 * `value` includes the text being typed, so submitting without Enter loses nothing.
 */
export function TagInput({
  kind,
  label,
  hint,
  error,
  value,
  onChange,
  maxItems,
  suggestionCount = 4,
}) {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(null);
  // The typed text is dropped when the parent replaces `value`.
  const isTyping =
    typing !== null && isSameList(appendTags(typing.tags, typing.text), value);
  const { tags, text } = isTyping ? typing : { tags: value, text: '' };
  const suggestions = useSuggestedNames({
    kind,
    text,
    tags,
    count: suggestionCount,
  });

  function updateInput(nextTags, nextText) {
    setTyping({ tags: nextTags, text: nextText });
    onChange(appendTags(nextTags, nextText));
  }

  function addTags(names) {
    updateInput(appendTags(tags, names), '');
  }

  return (
    <View className="gap-1">
      <FieldFrame
        label={label}
        hint={hint}
        error={error}
        labelNote={
          tags.length > 0 &&
          maxItems &&
          t('tags.counter', { used: tags.length, max: maxItems })
        }
      >
        {/* Above the input, so that the suggestions stay clear of the keyboard. */}
        {tags.length > 0 && (
          <SelectedTags
            tags={tags}
            onRemove={name => updateInput(toggleItem(tags, name), text)}
          />
        )}
        <TextInput
          aria-label={label}
          icon="magnify"
          placeholder={t(`tags.placeholder.${kind}`)}
          value={text}
          onChangeText={nextText =>
            TAG_SEPARATORS.test(nextText)
              ? addTags(nextText)
              : updateInput(tags, nextText)
          }
          onSubmitEditing={() =>
            addTags(suggestions.find(name => includesTag([text], name)) ?? text)
          }
          submitBehavior="submit"
          enterKeyHint="done"
          autoCorrect={false}
          hasError={Boolean(error)}
        />
      </FieldFrame>
      {suggestions.length > 0 && !(tags.length >= maxItems) && (
        <>
          <Text variant="caption" color="muted" className="mt-1">
            {t(text.trim() ? 'tags.matches' : 'tags.popular')}
          </Text>
          <ChipGroup>
            {suggestions.map(name => (
              <Chip
                key={name}
                label={name}
                icon="plus"
                aria-label={t('tags.add', { name })}
                onPress={() => addTags(name)}
              />
            ))}
          </ChipGroup>
        </>
      )}
    </View>
  );
}
