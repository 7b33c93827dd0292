import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/useColors';

/** `flush` is for rows that bring their own padding. */
export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }) {
  const { paper, hairline } = useColors();
  return (
    <View
      style={[
        styles.card,
        flush ? styles.flush : styles.padded,
        { backgroundColor: paper, borderColor: hairline },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, boxShadow: SHADOW.faint },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  flush: { overflow: 'hidden' },
});
