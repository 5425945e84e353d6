import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/tokens';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';

/** The bar of a stack screen. `children` are its trailing actions. */
export function ScreenHeader({ title, subtitle, isModal, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2.5">
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={t(isModal ? 'actions.close' : 'actions.back')}
        onPress={() => (onBack ? onBack() : navigation.goBack())}
      />
      <View className="flex-1">
        {Boolean(title) && (
          <Text
            variant="heading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** The serif title of a tab. `children` are its trailing actions. */
export function TabHeader({ title, children }) {
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row items-center pb-2 pl-5 pr-2.5 pt-3">
      <Text variant={isNarrow ? 'title' : 'display'} className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A heading within a screen. `children` is an optional link button. */
export function SectionHeader({ title, children }) {
  return (
    <View className="min-h-8 flex-row items-center justify-between gap-3">
      <Text variant="heading" role="heading" className="shrink py-1">
        {title}
      </Text>
      <View className="-my-1.5 -mr-2">{children}</View>
    </View>
  );
}

/** The serif title of a form or a page, with its introduction. */
export function PageTitle({ title, description }) {
  return (
    <View className="gap-1">
      <Text variant="title">{title}</Text>
      {Boolean(description) && <Text color="muted">{description}</Text>}
    </View>
  );
}
