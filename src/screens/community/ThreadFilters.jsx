import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Chip, ChipScroller } from '../../components/controls/Chip';
import { ActionSheet } from '../../components/controls/OverflowMenu';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { ENUMS } from '../../constants/api';
import { TagFilterSheet } from './TagFilterSheet';

const SORT_ICONS = { newest: 'clock-outline', useful: 'arrow-up' };

export function KindFilter({ kind, onChange }) {
  const { t } = useTranslation('community');
  return (
    <View role="radiogroup" aria-label={t('form.kind')}>
      <ChipScroller>
        {[undefined, ...ENUMS.ThreadKind].map(option => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={option ? t(`kinds.${option}.filter`) : t('list.allKinds')}
            isSelected={option === kind}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

function MenuButton({ text, icon = 'chevron-down', color, ...props }) {
  return (
    <Pressable
      role="button"
      className="min-h-11 min-w-11 shrink flex-row items-center gap-1 active:opacity-60"
      {...props}
    >
      <Text variant="label" color={color} numberOfLines={1} className="shrink">
        {text}
      </Text>
      <Icon name={icon} size={18} color={color} />
    </Pressable>
  );
}

export function TagFilter({ tag, onChange }) {
  const { t } = useTranslation('community');
  const [isOpen, setIsOpen] = useState(false);
  if (tag) {
    return (
      <MenuButton
        text={tag}
        icon="close-circle"
        color="primary"
        aria-label={t('tagFilter.clear', { tag })}
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <>
      <MenuButton text={t('tagFilter.any')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TagFilterSheet onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

export function SortMenu({ sort, onChange }) {
  const { t } = useTranslation('community');
  const [isOpen, setIsOpen] = useState(false);
  const actions = ENUMS.ThreadSort.map(option => ({
    role: 'radio',
    'aria-checked': option === sort,
    icon: SORT_ICONS[option],
    label: t(`sort.${option}.name`),
    description: t(`sort.${option}.description`),
    trailing: option === sort && <Icon name="check" color="primary" />,
    onPress: () => onChange(option),
  }));
  return (
    <View>
      <MenuButton
        text={t(`sort.${sort}.name`)}
        aria-label={t('sort.current', { order: t(`sort.${sort}.name`) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('sort.title')}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
