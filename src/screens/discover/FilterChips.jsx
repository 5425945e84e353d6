import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip, ChipScroller } from '../../components/controls/Chip';
import { toggleItem } from '../../utils/arrays';
import { countActiveFilters } from './filters';
import { FilterSheet } from './FilterSheet';

/** Opens the sheet for the filter `name`, and shows its selected `values`. */
function ChoiceChip({ name, values, onPress }) {
  const { t } = useTranslation('discover');
  const title = t(`filters.${name}`);
  const labels = values.map(value => t(`${name}s.${value}`));
  const [first = title, ...others] = labels;
  const isSelected = values.length > 0;
  return (
    <Chip
      label={
        others.length > 0
          ? t('filters.several', { first, count: others.length })
          : first
      }
      aria-label={
        isSelected
          ? t('filters.selection', { name: title, values: labels.join(', ') })
          : title
      }
      trailingIcon="chevron-down"
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

function RemovableChip({ label, ...props }) {
  const { t } = useTranslation('discover');
  return (
    <Chip
      label={label}
      aria-label={t('filters.remove', { name: label })}
      trailingIcon="close"
      isSelected
      {...props}
    />
  );
}

export function FilterChips({ filters, onChange }) {
  const { t } = useTranslation('discover');
  const [openSection, setOpenSection] = useState(null);
  const count = countActiveFilters(filters);

  function openSheet(section) {
    Keyboard.dismiss();
    setOpenSection(section);
  }

  function updateFilters(changes) {
    setOpenSection(null);
    onChange({ ...filters, ...changes });
  }

  return (
    <>
      <ChipScroller>
        <Chip
          icon="tune"
          label={t(count ? 'filters.titleWithCount' : 'filters.title', {
            count,
          })}
          aria-label={count ? t('filters.activeCount', { count }) : undefined}
          isSelected={count > 0}
          onPress={() => openSheet('all')}
        />
        {filters.skill.map(skill => (
          <RemovableChip
            key={skill}
            label={skill}
            onPress={() =>
              updateFilters({ skill: toggleItem(filters.skill, skill) })
            }
          />
        ))}
        {Boolean(filters.city) && (
          <RemovableChip
            icon="map-marker-outline"
            label={filters.city}
            onPress={() => updateFilters({ city: '' })}
          />
        )}
        {['type', 'model'].map(name => (
          <ChoiceChip
            key={name}
            name={name}
            values={filters[name]}
            onPress={() => openSheet(name)}
          />
        ))}
        <Chip
          role="checkbox"
          label={t('remote')}
          icon={filters.remote ? 'check' : undefined}
          isSelected={filters.remote}
          onPress={() => updateFilters({ remote: !filters.remote, city: '' })}
        />
        <Chip
          role="checkbox"
          label={t('filters.saved')}
          icon={filters.saved ? 'bookmark' : 'bookmark-outline'}
          isSelected={filters.saved}
          onPress={() => updateFilters({ saved: !filters.saved })}
        />
      </ChipScroller>
      {openSection && (
        <FilterSheet
          section={openSection}
          filters={filters}
          onApply={updateFilters}
          onClose={() => setOpenSection(null)}
        />
      )}
    </>
  );
}
