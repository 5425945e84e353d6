import { useState } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCitySuggestions } from '../../api/cities';
import { LIMITS } from '../../constants/api';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { ListRow } from '../controls/ListRow';
import { RowGroup } from '../layout/Card';
import { TextField } from './TextField';

const MIN_QUERY_LENGTH = 2;

/** Free text with suggestions, bound to the form's `city`. */
export function CityField({
  label,
  limits = LIMITS.MemberUpdate.city,
  ...props
}) {
  const { t } = useTranslation();
  const { input } = useField('city', { parse: text => text });
  const [typedText, setTypedText] = useState('');
  const query = useDebouncedValue(typedText.trim());
  const isSuggesting =
    typedText === input.value && query.length >= MIN_QUERY_LENGTH;
  const { data: cities = [] } = useCitySuggestions(query, {
    enabled: isSuggesting,
  });

  function changeCity(name, { isTyped }) {
    setTypedText(isTyped ? name : '');
    input.onChange(name);
  }

  return (
    <View className="gap-2">
      <TextField
        name="city"
        label={label}
        limits={limits}
        icon="map-marker-outline"
        placeholder={t('city.placeholder')}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={text => changeCity(text, { isTyped: true })}
        {...props}
      />
      {isSuggesting && cities.length > 0 && (
        <RowGroup>
          {cities.map(city => (
            <ListRow
              key={`${city.name}, ${city.country}`}
              label={city.name}
              description={city.country}
              onPress={() => changeCity(city.name, { isTyped: false })}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}
