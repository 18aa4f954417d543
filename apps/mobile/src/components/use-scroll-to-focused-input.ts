import { useEffect, useRef, type RefObject } from 'react';
import { TextInput, type ScrollView, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

// Keeps the field's label in view.
const LABEL_CLEARANCE = 40;

interface ScrollRefs {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that wraps all of the scroll view's content. */
  contentRef: RefObject<View | null>;
}

/** Scrolls the focused input to the top of a scroll view that the keyboard has shortened. */
export function useScrollToFocusedInput(): ScrollRefs {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollRef, contentRef };
}
