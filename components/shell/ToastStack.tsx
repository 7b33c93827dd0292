import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SHADOW, SPACE, TARGET } from '@/constants/metrics';
import { useToasts } from '@/hooks/toasts';
import { useColors } from '@/hooks/useColors';
import { useUndo } from '@/hooks/useRun';
import { useTextScale } from '@/platform/textScale';

/** Clears the tab bar and a screen's footer, which both grow with the text. */
const BAR_CLEARANCE = 76;

export function ToastStack({ atTop }: { atTop: boolean }) {
  const toasts = useToasts();
  const undo = useUndo();
  const { toastFill } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const clearance = BAR_CLEARANCE * Math.min(2, Math.max(1, useTextScale()));
  return (
    <View
      // Phones announce each toast as it is shown.
      aria-live={Platform.OS === 'web' ? 'polite' : undefined}
      style={[styles.stack, atTop ? { top: top + SPACE.sm } : { bottom: bottom + clearance }]}
    >
      {toasts.map(({ id, message, error, change }) => (
        <View
          key={id}
          role={error ? 'alert' : 'status'}
          style={[styles.toast, { backgroundColor: toastFill }]}
        >
          {error && <Icon name="alert-circle" color="toastLink" />}
          <AppText
            type="label"
            color="toastInk"
            numberOfLines={error ? 0 : 2}
            style={styles.message}
          >
            {message}
          </AppText>
          {change && (
            <Touchable
              label={`Undo: ${message}`}
              onPress={() => undo(change)}
              heldFill="hairline"
              style={styles.undo}
            >
              <AppText type="strong" color="toastLink">
                Undo
              </AppText>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: TARGET + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW.raised,
  },
  message: { flex: 1, paddingVertical: SPACE.sm },
  undo: { justifyContent: 'center', paddingHorizontal: SPACE.md, borderRadius: RADIUS.tile },
});
