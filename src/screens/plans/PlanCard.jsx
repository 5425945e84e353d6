import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { ProgressBar } from '../../components/display/ProgressBar';
import { Tag } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';

const LIMIT_NAMES = ['activeCollaborations', 'pendingApplications'];

function Benefit({ label, children }) {
  return (
    <View className="flex-row gap-2">
      <Icon name="check" size={18} color="success" />
      <View className="flex-1 gap-1">
        <Text variant="control">{label}</Text>
        {children}
      </View>
    </View>
  );
}

function UsageMeter({ usedCount, limit }) {
  const { t } = useTranslation('plans');
  if (limit === null) {
    return (
      <Text variant="caption" color="muted">
        {t('usage.unlimited', { usedCount })}
      </Text>
    );
  }
  const isFull = usedCount >= limit;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar
          value={usedCount}
          max={limit}
          color={isFull ? 'warning' : 'primary'}
        />
      </View>
      <Text
        variant={isFull ? 'label' : 'caption'}
        color={isFull ? 'warning' : 'muted'}
        className="min-w-24 text-right"
      >
        {t('usage.limited', { usedCount, limit })}
      </Text>
    </View>
  );
}

function Price({ product, isLoading }) {
  const { t } = useTranslation('plans');
  if (isLoading) {
    return <View className="h-4 w-24 rounded-full bg-fill" />;
  }
  return (
    product && (
      <Text variant="caption" color="muted">
        <Text variant="bodyStrong">{product.displayPrice}</Text>
        {t(`pricePeriod.${product.period}`)}
      </Text>
    )
  );
}

/** One choice of a radio group. `usage` is given for the member's current plan. */
export function PlanCard({
  plan,
  limits,
  usage,
  product,
  isPriceLoading,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation('plans');
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      className="gap-1.5"
    >
      {/* The selection doubles the border's width without moving the content. */}
      {isSelected && (
        <View className="absolute inset-0 rounded-[15px] border border-primary" />
      )}
      <View className="mb-1 flex-row flex-wrap items-center gap-x-2">
        <Text variant="heading">{t(`names.${plan}`)}</Text>
        {usage && <Tag label={t('current')} />}
        <View className="grow items-end">
          <Price product={product} isLoading={isPriceLoading} />
        </View>
      </View>
      {LIMIT_NAMES.map(name => (
        <Benefit
          key={name}
          label={
            limits[name] === null
              ? t(`unlimited.${name}`)
              : t(`limits.${name}`, { count: limits[name] })
          }
        >
          {usage && <UsageMeter usedCount={usage[name]} limit={limits[name]} />}
        </Benefit>
      ))}
      {plan === 'pro' && <Benefit label={t('discoverPriority')} />}
    </Card>
  );
}
