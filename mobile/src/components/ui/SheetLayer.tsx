import { useEffect, useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** The open sheets from bottom to top. */
const useSheetStackStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * A sheet is an ordinary view, so a screen reader would reach whatever it covers. The view is never
 * flattened, because a change of `isCovered` would then move its native children.
 */
function Layer({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

/** Wraps the screens, and hides them from screen readers while a sheet is open. */
export function BehindSheets({ children }: PropsWithChildren) {
  const isCovered = useSheetStackStore(({ ids }) => ids.length > 0);
  return <Layer isCovered={isCovered}>{children}</Layer>;
}

/** Wraps one sheet, and hides it from screen readers while another is open above it. */
export function SheetLayer({ children }: PropsWithChildren) {
  const id = useId();
  const isCovered = useSheetStackStore(({ ids }) => ids.includes(id) && ids.at(-1) !== id);

  useEffect(() => {
    useSheetStackStore.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useSheetStackStore.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  return <Layer isCovered={isCovered}>{children}</Layer>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
