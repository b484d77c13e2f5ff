import {useRef, type Ref} from 'react';
import type {LayoutChangeEvent, ScrollView, ScrollViewProps} from 'react-native';

interface ChatScroll {
  scrollProps: ScrollViewProps & {ref: Ref<ScrollView>};
  /** The `onLayout` of a new reply, so that a long one is read from its first line. */
  showFromTop(event: LayoutChangeEvent): void;
  /** Leaves the scroll offset to the user until the next message is sent. */
  stopFollowing(): void;
}

/** Keeps the newest part of a chat in view as its content and the keyboard change. */
export function useChatScroll(isSending: boolean): ChatScroll {
  const scrollRef = useRef<ScrollView>(null);
  const anchor = useRef<number | 'end' | 'none'>('end');

  function scrollToAnchor(): void {
    if (isSending) {
      anchor.current = 'end';
    }
    if (anchor.current === 'end') {
      scrollRef.current?.scrollToEnd({animated: false});
    } else if (anchor.current !== 'none') {
      scrollRef.current?.scrollTo({y: anchor.current, animated: false});
    }
  }

  function stopFollowing(): void {
    anchor.current = 'none';
  }

  return {
    scrollProps: {
      ref: scrollRef,
      onLayout: scrollToAnchor,
      onContentSizeChange: scrollToAnchor,
      onTouchStart: stopFollowing,
    },
    showFromTop({nativeEvent}) {
      if (anchor.current !== 'none') {
        anchor.current = nativeEvent.layout.y;
        scrollToAnchor();
      }
    },
    stopFollowing,
  };
}
