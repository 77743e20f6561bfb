import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { space } from '../theme';

/** A sheet's body. When the keyboard shrinks it, the field being typed in comes to its top. */
export function SheetScroll({ children }: { children: ReactNode }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const revealField = useCallback(() => {
    if (!Keyboard.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
      scroll.current?.scrollTo({ y: Math.max(0, top - space.section) }),
    );
  }, []);

  // iOS resizes the sheet before the keyboard is up, and Android after.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealField);
    return () => subscription.remove();
  }, [revealField]);

  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" onLayout={revealField}>
      <View ref={content} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg, paddingTop: space.sm, gap: space.lg } });
