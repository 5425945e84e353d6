import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Modal, Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER } from '../../constants/tokens';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { Text } from '../display/Text';
import { CoverableView, useSheetRegistration } from './SheetStack';

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 80;
const FIELD_LABEL_HEIGHT = 28;

/** Slides the sheet in, and lets a downward drag on its handle call `onClose`. */
function useSheetMotion(onClose) {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET),
  );
  const slideIn = useMemo(
    () =>
      Animated.timing(offset, {
        toValue: 0,
        duration: 200,
        useNativeDriver: true,
      }),
    [offset],
  );

  useEffect(() => slideIn.start(), [slideIn]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(event => offset.setValue(Math.max(0, event.translationY)))
    .onEnd(event => {
      slideIn.start();
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });

  return { offset, dragGesture };
}

/** The keyboard shrinks this view, and iOS does not then scroll to the focused input. */
function SheetBody({ isKeyboardOpen, children }) {
  const scrollRef = useRef();

  function scrollToFocusedInput() {
    const scrollView = scrollRef.current;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.getInnerViewRef(),
      (_x, y) => scrollView.scrollTo({ y: y - FIELD_LABEL_HEIGHT }),
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={() => isKeyboardOpen && scrollToFocusedInput()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/**
 * A bottom sheet, open while it is mounted. Its content renders in a portal,
 * outside the screen's contexts: put a Form inside the sheet, not around it.
 * `footer` stays visible while `children` scroll.
 */
export function Sheet({ title, subtitle, action, footer, onClose, children }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  // The heading is shortened, so that a small phone still has room for the focused input.
  const isKeyboardOpen = keyboardHeight > 0;
  const { isCovered } = useSheetRegistration();
  const { offset, dragGesture } = useSheetMotion(onClose);

  // A layout effect runs before the portal's content mounts, so `autoFocus` there still works.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return Keyboard.dismiss;
  }, []);

  return (
    <Portal>
      <CoverableView isCovered={isCovered}>
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel={t('actions.close')}
          style={styles.modal}
          contentContainerStyle={styles.container}
        >
          <Animated.View
            style={[styles.panel, { transform: [{ translateY: offset }] }]}
          >
            <View
              role="dialog"
              aria-label={title ?? t('actions.more')}
              className="shrink rounded-t-sheet bg-surface"
              style={{ paddingBottom: Math.max(bottom, keyboardHeight) + GAP }}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="px-5 pb-3 pt-2.5">
                  <View className="h-1 w-9 self-center rounded-full bg-border" />
                  {Boolean(title) && (
                    <View className="mt-3 flex-row items-center gap-3">
                      <Text
                        variant="title"
                        numberOfLines={isKeyboardOpen ? 1 : 2}
                        className="flex-1"
                      >
                        {title}
                      </Text>
                      <View className="-my-1.5 -mr-2">{action}</View>
                    </View>
                  )}
                  {Boolean(subtitle) && !isKeyboardOpen && (
                    <Text variant="caption" color="muted" numberOfLines={2}>
                      {subtitle}
                    </Text>
                  )}
                </View>
              </GestureDetector>
              <SheetBody isKeyboardOpen={isKeyboardOpen}>{children}</SheetBody>
              {footer && <View className="gap-2 px-5 pt-3">{footer}</View>}
            </View>
          </Animated.View>
        </Modal>
      </CoverableView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: GUTTER },
  container: { flexShrink: 1, shadowOpacity: 0, elevation: 0 },
  panel: { flexShrink: 1 },
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: 4 },
});
