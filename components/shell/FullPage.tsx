import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/useColors';

/** A message that stands in for the whole app, so it needs no data, toasts or sheets. */
export function FullPage(props: ComponentProps<typeof EmptyState>) {
  const { canvas } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ScrollView
      style={{ backgroundColor: canvas, paddingTop: top }}
      contentContainerStyle={[styles.content, { paddingBottom: top + bottom + SPACE.gutter }]}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACE.gutter },
});
