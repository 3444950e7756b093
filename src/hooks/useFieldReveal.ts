import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Scrolls the field being typed in, with its error, clear of the keyboard. */
export function useFieldReveal() {
  const scrollRef = useRef<ScrollView>(null);
  const fieldTop = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: fieldTop.current }),
    );
    return () => subscription.remove();
  }, []);

  function reveal(top: number): void {
    fieldTop.current = top;
    if (Keyboard.isVisible()) scrollRef.current?.scrollTo({ y: top });
  }

  return { scrollRef, reveal };
}
