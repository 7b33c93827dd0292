import type { Ref } from 'react';
import { FlatList, Platform, StyleSheet, type FlatListProps } from 'react-native';

import { SPACE } from '@/constants/metrics';

/** A virtualised list with the page's gutters. */
export function PageList<T>(props: FlatListProps<T> & { ref?: Ref<FlatList<T>> }) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      // A number pad has no key that closes it. A browser would blur on any scroll.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={5}
      // Clipping detaches a focused field on Android, which closes the keyboard.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.gutter, gap: SPACE.md },
});
