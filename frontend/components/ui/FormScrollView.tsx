import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Shows the error or hint under a field too. */
const FIELD_MARGIN = 40;

/** Scrolls its focused field into view once the keyboard has shortened it, which iOS does not do. */
export function FormScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  useEffect(() => {
    function revealField(_left: number, top: number, _width: number, height: number): void {
      const y = top + height + FIELD_MARGIN - viewportRef.current.height;
      if (y > viewportRef.current.top) scrollViewRef.current?.scrollTo({ y });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The measurement fails, and calls nothing, for a field of another screen.
      if (contentRef.current)
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, revealField);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewportRef.current.top = nativeEvent.contentOffset.y)}
      {...props}
    />
  );
}
