import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../layout/Sheet';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

/** `actions` holds ListRow props. Falsy entries are skipped, to allow `condition && {...}`. */
export function ActionSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.filter(Boolean).map(({ onPress, ...action }) => (
          <ListRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function OverflowMenu({ label, actions }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label ?? t('actions.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
