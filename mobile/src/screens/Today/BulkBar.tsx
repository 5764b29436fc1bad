import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionTiles } from '../../components/board/ActionTiles';
import { useBedActions } from '../../components/board/useBedActions';
import { FloatingBar } from '../../components/ui';
import type { BedGroup } from '../../domain/bedGroups';
import { useFloatingBarOffset } from '../../hooks/useBottomSpace';
import type { TabScreenProps } from '../../navigation/types';
import { radius, spacing } from '../../theme';

type Props = {
  groups: readonly BedGroup[];
  onDone: () => void;
  /** Reports the height that the bar covers, measured from the bottom edge. */
  onMeasure: (height: number) => void;
};

/** The actions for the selected beds. It takes the place of the tab bar. */
export function BulkBar({ groups, onDone, onMeasure }: Props) {
  const navigation = useNavigation<TabScreenProps<'Today'>['navigation']>();
  const bottom = useFloatingBarOffset();
  const { stateActions, cleaningActions, assignAction, sheet } = useBedActions(groups, onDone);

  useEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  return (
    <>
      <FloatingBar bottom={bottom} style={styles.bar}>
        <View
          role="toolbar"
          style={styles.actions}
          onLayout={(event) => onMeasure(bottom + event.nativeEvent.layout.height)}
        >
          <ActionTiles actions={stateActions} />
          <ActionTiles actions={[...cleaningActions, assignAction]} />
        </View>
      </FloatingBar>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.card },
  actions: { gap: 6, padding: spacing.xs },
});
