import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { space } from '../theme';

/** A sheet's body. When the keyboard shrinks it, the field being typed in comes to its top. */
export function SheetScroll({ children }: { children: ReactNode }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const revealField = useCallback(() => {
    if (!KeyboardController.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
      scroll.current?.scrollTo({ y: Math.max(0, top - space.section) }),
    );
  }, []);

  // Also sent when another field takes the focus, which resizes nothing.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', revealField);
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
