import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../display/Text';
import { PageTitle } from './Headers';

export function StepProgress({ stepIndex, stepCount, title, description }) {
  const { t } = useTranslation();
  return (
    <View>
      <View aria-hidden className="mb-3 flex-row gap-2">
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={`h-1.5 flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-border'}`}
          />
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t('stepProgress', { step: stepIndex + 1, total: stepCount })}
      </Text>
      <PageTitle title={title} description={description} />
    </View>
  );
}
