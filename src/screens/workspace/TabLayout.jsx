import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import {
  QueryFallback,
  RefreshNotice,
} from '../../components/feedback/QueryState';
import { ScreenFooter } from '../../components/layout/Screen';
import { GAP, GUTTER } from '../../constants/tokens';
import { UnsentDraft } from './unsent/UnsentDraft';
import { useWorkspace } from './WorkspaceContext';

function ReadOnlyFooter({ draftName }) {
  const { t } = useTranslation('workspace');
  const navigation = useNavigation();
  const { collaborationId, status } = useWorkspace();
  return (
    <>
      {Boolean(draftName) && <UnsentDraft draftName={draftName} />}
      <View
        aria-live="polite"
        className="flex-row items-center justify-center gap-1.5 py-1"
      >
        <Icon name="lock-outline" size={16} color="muted" />
        <Text variant="caption" color="muted" className="shrink">
          {t(`readOnly.${status}`)}
        </Text>
      </View>
      {status === 'completed' && (
        <Button
          label={t('readOnly.endorse')}
          icon="medal-outline"
          onPress={() => navigation.navigate('Completed', { collaborationId })}
        />
      )}
    </>
  );
}

/**
 * Calls `children(data)` once the query has data. A read-only workspace replaces `footer`, and
 * shows the text left under `draftName`. SyncBanner reports the offline state for all tabs.
 */
export function TabLayout({ query, footer, draftName, children }) {
  const { isReadOnly } = useWorkspace();
  if (query.data === undefined) {
    return (
      <View className="flex-1 overflow-hidden px-5 pt-3">
        <QueryFallback query={query} />
      </View>
    );
  }
  const footerContent = isReadOnly ? (
    <ReadOnlyFooter draftName={draftName} />
  ) : (
    footer
  );
  return (
    <>
      {query.error?.status > 0 && <RefreshNotice query={query} />}
      {children(query.data)}
      {Boolean(footerContent) && <ScreenFooter>{footerContent}</ScreenFooter>}
    </>
  );
}

export const tabStyles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: GAP,
    paddingBottom: GUTTER,
  },
});
