import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, Row } from './layout';
import { Text } from './Text';
import { SPACE } from './theme';

/** A wrapping grid of `Fact`s. */
export function Facts({ children }: PropsWithChildren): ReactNode {
  return (
    <Row wrap gap="md" style={layoutStyles.alignTop}>
      {children}
    </Row>
  );
}

export function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.fact}>
      <Text variant="bodySmall" tone="faint">
        {label}
      </Text>
      <Text>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexShrink: 1, paddingRight: SPACE.md } });
