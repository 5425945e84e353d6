import { useState } from 'react';
import { TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { FONTS } from '../../constants/tokens';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../display/Icon';

function getBorderClass({ hasError, isFocused }) {
  if (hasError) {
    return 'border-error';
  }
  return isFocused ? 'border-primary' : 'border-border';
}

/** The bordered input box, without a label or form state. It needs an `aria-label`. */
export function TextInput({
  icon,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-control border bg-surface ${getBorderClass({ hasError, isFocused })}`}
    >
      {icon && (
        <View className="pl-3.5">
          <Icon name={icon} color="muted" />
        </View>
      )}
      <NativeTextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          icon && styles.afterIcon,
          { color: colors.text },
          style,
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontFamily: FONTS.regular,
    fontSize: 15,
  },
  afterIcon: { paddingLeft: 10 },
});
