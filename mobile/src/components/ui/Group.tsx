import { Children, Fragment, isValidElement, use, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { SurfaceContext } from './SurfaceContext';

type Props = PropsWithChildren<{ title?: string; footnote?: string }>;

/** Rows with dividers between them. On the screen background, they get a card of their own. */
export function Group({ title, footnote, children }: Props) {
  const needsCard = use(SurfaceContext) === 'background';
  const textStyle = needsCard && styles.insetText;
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));

  return (
    <View style={styles.group}>
      {title && (
        <AppText variant="label" color="textSecondary" role="heading" style={textStyle}>
          {title}
        </AppText>
      )}
      {needsCard ? <Card style={styles.card}>{rows}</Card> : <View>{rows}</View>}
      {footnote && (
        <AppText variant="secondary" color="textSecondary" style={textStyle}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  card: { gap: 0, paddingVertical: 0 },
  insetText: { paddingHorizontal: spacing.xxs },
});
