import { Pressable, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/tokens';
import { Text } from '../display/Text';

/** `options` is an array of `{value, label}`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-control bg-fill"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-60"
          >
            <View
              className={`grow items-center justify-center rounded-[10px] border px-1 ${
                isSelected
                  ? 'border-border bg-raised'
                  : 'border-transparent bg-transparent'
              }`}
            >
              <Text
                variant="control"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                color={isSelected ? 'text' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
