import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useCurrentMember } from '../../../api/currentMember';
import { useMessages, useSendMessage } from '../../../api/messages';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Composer } from '../../../components/forms/Composer';
import { LIMITS } from '../../../constants/api';
import { useQueuedItems } from '../../../hooks/useQueuedItems';
import { isMessageItem } from '../../../store/offlineQueue';
import { TabLayout, tabStyles } from '../TabLayout';
import { getDraftName } from '../unsent/UnsentDraft';
import { FailedItems } from '../unsent/UnsentItems';
import { useWorkspace } from '../WorkspaceContext';
import { MessageActions } from './MessageActions';
import { MessageList } from './MessageList';
import { buildMessageRows, mergePendingMessages } from './messageRows';
import { useReadMarker } from './unread';

function EmptyDiscussion() {
  const { t } = useTranslation('workspace');
  const { isReadOnly } = useWorkspace();
  return (
    <ScrollView contentContainerStyle={tabStyles.content}>
      <EmptyState
        icon="forum-outline"
        title={t(isReadOnly ? 'discussion.none' : 'discussion.emptyTitle')}
        message={!isReadOnly && t('discussion.emptyMessage')}
      />
    </ScrollView>
  );
}

export function DiscussionTab() {
  const { t } = useTranslation('workspace');
  const { collaborationId } = useWorkspace();
  const member = useCurrentMember();
  const query = useMessages(collaborationId);
  const messages = query.data ?? [];
  const queuedItems = useQueuedItems(isMessageItem, collaborationId);
  const sendMessage = useSendMessage(collaborationId);
  const firstUnread = useReadMarker(messages);
  const listRef = useRef();
  const [selectedMessage, setSelectedMessage] = useState(null);
  const draftName = getDraftName('message', collaborationId);

  const rows = buildMessageRows(
    mergePendingMessages(messages, queuedItems, member),
    firstUnread,
  );
  const hasFailedItems = queuedItems.some(item => item.error);

  function submitMessage(body) {
    sendMessage(body);
    listRef.current?.scrollToNewest();
  }

  return (
    <>
      <TabLayout
        query={query}
        draftName={draftName}
        footer={
          <Composer
            draftName={draftName}
            label={t('discussion.placeholder')}
            submitLabel={t('discussion.send')}
            submitIcon="send"
            limits={LIMITS.MessageCreate.body}
            onSubmit={submitMessage}
            multiline
          />
        }
      >
        {() =>
          rows.length > 0 || hasFailedItems ? (
            <MessageList
              ref={listRef}
              query={query}
              rows={rows}
              trailing={
                <View className={hasFailedItems ? 'gap-2 pl-11 pt-3' : ''}>
                  <FailedItems items={queuedItems} />
                </View>
              }
              onSelect={setSelectedMessage}
            />
          ) : (
            <EmptyDiscussion />
          )
        }
      </TabLayout>
      <MessageActions
        message={selectedMessage}
        onClose={() => setSelectedMessage(null)}
      />
    </>
  );
}
