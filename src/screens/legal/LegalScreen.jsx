import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkedText } from '../../components/display/LinkedText';
import { NotFoundState } from '../../components/feedback/QueryState';
import {
  PageTitle,
  ScreenHeader,
  SectionHeader,
} from '../../components/layout/Headers';
import { Screen, ScreenBody } from '../../components/layout/Screen';

const PAGES = ['terms', 'privacy', 'guidelines', 'credits'];

function LegalPage({ page }) {
  const { t } = useTranslation('legal');
  const { title, description, sections } = t(page, { returnObjects: true });
  return (
    <>
      <PageTitle title={title} description={description} />
      {sections.map(section => (
        <View key={section.heading}>
          <SectionHeader title={section.heading} />
          <LinkedText text={section.text} />
        </View>
      ))}
    </>
  );
}

export function LegalScreen({ route }) {
  const { t } = useTranslation('legal');
  const { page } = route.params;
  return (
    <Screen>
      <ScreenHeader />
      {/* Focusable, so that a hardware keyboard can scroll a page without links. */}
      <ScreenBody gap={16} tabIndex={0}>
        {PAGES.includes(page) ? (
          <LegalPage page={page} />
        ) : (
          <NotFoundState message={t('notFound')} />
        )}
      </ScreenBody>
    </Screen>
  );
}
