import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { GAP, GUTTER } from '../../../constants/tokens';
import { useWorkspace } from '../WorkspaceContext';
import { MessageRow } from './MessageRow';
import { getMessageKey } from './messageRows';

// Within this distance of the newest message, the list follows new ones.
const FOLLOW_DISTANCE = 160;
const POSITION_ANCHOR = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: FOLLOW_DISTANCE,
};

/** An inverted list of `rows`, with `trailing` below the newest. `ref` has `scrollToNewest()`. */
export function MessageList({ ref, query, rows, trailing, onSelect }) {
  const { t } = useTranslation('workspace');
  const { memberId } = useWorkspace();
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef();
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  const scrollToNewest = () => listRef.current.scrollToOffset({ offset: 0 });
  useImperativeHandle(ref, () => ({ scrollToNewest }));

  // Fetching a page during a refetch would cancel the refetch.
  const loadEarlier = () => query.fetchNextPage({ cancelRefetch: false });

  // The whole list moves with the composer. With a keyboard inset instead, following a new
  // message would scroll to offset 0, which iOS places behind the keyboard.
  return (
    <View className="flex-1 overflow-hidden">
      <KeyboardStickyView offset={{ opened: bottom }} style={styles.frame}>
        <FlatList
          ref={listRef}
          inverted
          data={rows}
          keyExtractor={row => getMessageKey(row.message)}
          renderItem={({ item }) => (
            <MessageRow
              {...item}
              isOwn={item.message.authorId === memberId}
              onSelect={onSelect}
            />
          )}
          ListHeaderComponent={trailing}
          ListFooterComponent={
            query.hasNextPage ? (
              <Button
                variant="link"
                label={t('discussion.earlier')}
                isBusy={query.isFetchingNextPage}
                onPress={loadEarlier}
              />
            ) : null
          }
          onEndReached={
            query.hasNextPage && !query.isError ? loadEarlier : null
          }
          onScroll={({ nativeEvent }) =>
            setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
          }
          initialNumToRender={15}
          maintainVisibleContentPosition={POSITION_ANCHOR}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
        {isScrolledBack && (
          <View className="absolute bottom-3 right-5 rounded-full border border-border bg-surface">
            <IconButton
              icon="chevron-double-down"
              color="primary"
              label={t('discussion.jumpToNewest')}
              onPress={scrollToNewest}
            />
          </View>
        )}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingVertical: GAP },
});
