import { useRef } from "react";

/** Space under the focused field for its error or counter. */
const MESSAGE_CLEARANCE = 32;

/**
 * Returns ScrollView props that keep the focused field in view while the keyboard shrinks a sheet.
 * KeyboardAwareScrollView does not fit here: it assumes that its own frame stays where it is.
 */
export function useFocusedFieldScroll() {
  const scrollRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const viewportHeightRef = useRef(0);

  function handleLayout({ nativeEvent }) {
    const viewportHeight = nativeEvent.layout.height;
    const hasShrunk = viewportHeight < viewportHeightRef.current;
    viewportHeightRef.current = viewportHeight;
    if (!hasShrunk) return;
    focusedFieldRef.current?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (_left, top, _width, height) => {
        const overflow = top + height + MESSAGE_CLEARANCE - viewportHeight;
        if (overflow > 0)
          scrollRef.current?.scrollTo({ y: Math.min(overflow, top), animated: false });
      },
    );
  }

  return {
    ref: scrollRef,
    onLayout: handleLayout,
    onFocus({ target }) {
      focusedFieldRef.current = target;
    },
    onBlur() {
      focusedFieldRef.current = null;
    },
  };
}
