import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkedText } from '../../components/display/LinkedText';
import {
  PageTitle,
  ScreenHeader,
  SectionHeader,
} from '../../components/layout/Headers';
import { Screen, ScreenBody } from '../../components/layout/Screen';

/** `route.params.page` is a top-level key of locales/en/legal.json. */
export function LegalScreen({ route }) {
  const { t } = useTranslation('legal');
  const {
    title,
    description,
    sections = [],
  } = t(route.params.page, { returnObjects: true });
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody gap={16}>
        <PageTitle title={title} description={description} />
        {sections.map(section => (
          <View key={section.heading}>
            <SectionHeader title={section.heading} />
            <LinkedText text={section.text} />
          </View>
        ))}
      </ScreenBody>
    </Screen>
  );
}
