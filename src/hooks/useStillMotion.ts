import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether the runner has asked the system for reduced motion. */
export function useStillMotion(): boolean {
  const [isStill, setIsStill] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsStill);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsStill);
    return () => subscription.remove();
  }, []);

  return isStill;
}
