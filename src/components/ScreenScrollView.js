import { useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';

import { FocusedFieldContext } from '../context/FocusedFieldContext';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { layout } from '../styles/layout';
import { spacing } from '../styles/tokens';

/** A screen's scrolling content. When the keyboard shrinks it, the focused field stays visible. */
export function ScreenScrollView({ onRefresh, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const refreshControl = useRefreshControl(onRefresh);
  const setFocusedField = useCallback((field) => {
    focusedFieldRef.current = field;
  }, []);

  function revealFocusedField({ nativeEvent }) {
    const viewportHeight = nativeEvent.layout.height;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y + height + spacing.sm - viewportHeight) });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      onLayout={revealFocusedField}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={layout.scrollContent}
    >
      <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}
