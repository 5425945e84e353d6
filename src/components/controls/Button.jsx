import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, Button as PaperButton } from 'react-native-paper';
import { FONTS, MIN_TOUCH_TARGET, RADII } from '../../constants/tokens';
import { useTheme } from '../../theme/ThemeProvider';

const VARIANTS = {
  primary: { mode: 'contained', background: 'primary', text: 'onPrimary' },
  danger: { mode: 'contained', background: 'error', text: 'onPrimary' },
  secondary: { mode: 'outlined', text: 'text' },
  link: { mode: 'text', text: 'primary' },
  dangerLink: { mode: 'text', text: 'error' },
};

function renderSpinner({ color }) {
  return (
    <ActivityIndicator
      size={16}
      color={color}
      aria-label={t('states.loading')}
    />
  );
}

/** While `isBusy`, the button shows progress and ignores presses. */
export function Button({
  label,
  variant = 'primary',
  isCompact,
  isBusy,
  icon,
  onPress,
  ...props
}) {
  const { colors } = useTheme();
  const { mode, background, text } = VARIANTS[variant];
  const isLink = mode === 'text';
  return (
    <PaperButton
      mode={mode}
      buttonColor={colors[background]}
      textColor={colors[text]}
      icon={isBusy ? renderSpinner : icon}
      onPress={() => !isBusy && onPress()}
      compact={isLink}
      maxFontSizeMultiplier={1.6}
      style={styles.button}
      contentStyle={
        isCompact || isLink ? styles.compactContent : styles.content
      }
      labelStyle={[
        isCompact || isLink ? styles.compactLabel : styles.label,
        !isLink && styles.labelMargin,
        (icon || isBusy) && !isLink && styles.labelAfterIcon,
      ]}
      {...props}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  // Every variant has the border, so that buttons side by side are equally tall.
  button: { borderRadius: RADII.control, borderWidth: 1 },
  content: { minHeight: 48 },
  compactContent: { minHeight: MIN_TOUCH_TARGET },
  label: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  compactLabel: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  labelMargin: { marginHorizontal: 16 },
  labelAfterIcon: { marginLeft: 24 },
});
