import { Children } from 'react';
import { Pressable, View } from 'react-native';

const CARD_CLASSES = 'rounded-card border bg-surface';

/** With `onPress` the whole card is one control, so it must not contain another. */
export function Card({ onPress, isSelected, className = 'gap-2.5', ...props }) {
  const classes = `${CARD_CLASSES} p-4 ${isSelected ? 'border-primary' : 'border-border'} ${className}`;
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${classes} active:opacity-70`}
      {...props}
    />
  ) : (
    <View className={classes} {...props} />
  );
}

/** A card of rows with a divider between them. */
export function RowGroup({ children }) {
  return (
    <View className={`${CARD_CLASSES} border-border px-4`}>
      {Children.toArray(children).map((row, index) => (
        <View
          key={row.key}
          className={index > 0 ? 'border-t border-border' : ''}
        >
          {row}
        </View>
      ))}
    </View>
  );
}
