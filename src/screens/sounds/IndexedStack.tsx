import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface IndexedStackProps<Key extends string> {
  views: Record<Key, ReactNode>;
  visibleKey: NoInfer<Key>;
}

/** Shows one of `views` and is as tall as the tallest, so that switching between them moves nothing below. */
export function IndexedStack<Key extends string>({
  views,
  visibleKey,
}: IndexedStackProps<Key>) {
  return (
    <View style={styles.stack}>
      {Object.entries<ReactNode>(views).map(([key, view]) => (
        <View
          key={key}
          aria-hidden={key !== visibleKey}
          style={[styles.view, key !== visibleKey && styles.hidden]}
        >
          {view}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  // The negative margin cancels the width, so each view starts at the same edge.
  view: { justifyContent: 'center', width: '100%', marginEnd: '-100%' },
  hidden: { zIndex: -1, opacity: 0, pointerEvents: 'none' },
});
