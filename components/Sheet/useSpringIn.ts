import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

const RISE = 48;

/** A vertical offset that springs to rest, or starts there for those who ask for less motion. */
export function useSpringIn(): Animated.Value {
  const [offset] = useState(() => new Animated.Value(RISE));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (reduced) offset.setValue(0);
      else
        Animated.spring(offset, {
          toValue: 0,
          speed: 28,
          overshootClamping: true,
          useNativeDriver: Platform.OS !== 'web',
        }).start();
    });
    return () => offset.stopAnimation();
  }, [offset]);
  return offset;
}
