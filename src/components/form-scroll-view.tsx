import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type RefObject,
} from "react";
import { Keyboard, ScrollView, type ScrollViewProps, type View } from "react-native";
import { space } from "../theme/tokens";

const RevealViewContext = createContext<((view: View) => void) | null>(null);

/**
 * A `ScrollView` that keeps its focused field above the keyboard. iOS does not scroll to a
 * multiline field, and it does not account for a footer above the keyboard.
 */
export function FormScrollView({ onScroll, ...props }: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  const revealView = useCallback((view: View): void => {
    scrollRef.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      view.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) => {
        const hiddenHeight = viewTop + viewHeight + space.lg - (top + height);
        if (hiddenHeight > 0) {
          scrollRef.current?.scrollTo({ y: scrollOffset.current + hiddenHeight });
        }
      });
    });
  }, []);

  return (
    <RevealViewContext value={revealView}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        {...props}
      />
    </RevealViewContext>
  );
}

/** While `isFocused`, the view of the returned ref scrolls into view when the keyboard opens. */
export function useRevealAboveKeyboard(isFocused: boolean): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const revealView = useContext(RevealViewContext);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    function revealField(): void {
      if (viewRef.current) {
        revealView?.(viewRef.current);
      }
    }
    // A move between two fields may send no keyboard event.
    if (Keyboard.isVisible()) {
      revealField();
    }
    const subscription = Keyboard.addListener("keyboardDidShow", revealField);
    return () => subscription.remove();
  }, [isFocused, revealView]);

  return viewRef;
}
