import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const SCROLL_THRESHOLD = 4;

interface ScrollState {
  isScrolled: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function useScrollState(): ScrollState {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    isScrolled,
    handleScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLL_THRESHOLD),
  };
}
