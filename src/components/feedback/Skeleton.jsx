import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../layout/Card';

export function Skeleton({ cardCount = 3 }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      className="gap-3"
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <View className="h-10 w-10 rounded-control bg-fill" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/4 rounded-full bg-fill" />
              <View className="h-3 w-2/5 rounded-full bg-fill" />
            </View>
          </View>
          <View className="h-3 rounded-full bg-fill" />
          <View className="h-3 w-4/5 rounded-full bg-fill" />
        </Card>
      ))}
    </View>
  );
}
