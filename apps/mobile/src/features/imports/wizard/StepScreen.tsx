import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../services';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/theme';

const STEPS = {
  file: { title: 'Choose a file', position: 'Step 1 of 3' },
  mapping: { title: 'Map columns', position: 'Step 2 of 3' },
  preview: { title: 'Preview', position: 'Step 3 of 3' },
  generate: { title: 'Import result', position: '' },
};
export type Step = keyof typeof STEPS;

type StepScreenProps = { step: Step } & Omit<ComponentProps<typeof Screen>, 'title'>;

export function StepScreen({ step, ...screenProps }: StepScreenProps): ReactNode {
  const { monitor } = useServices();
  useEffect(() => monitor.leaveBreadcrumb({ type: 'import-step', step }), [monitor, step]);
  return (
    <Screen
      {...screenProps}
      title={STEPS[step].title}
      headerActions={
        <Text variant="bodyMedium" tone="faint" style={styles.position}>
          {STEPS[step].position}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ position: { paddingRight: SPACE.sm } });
