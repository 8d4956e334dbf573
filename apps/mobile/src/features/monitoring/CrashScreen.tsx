import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../services';
import { FailureScreen } from './FailureScreen';

/** The fallback of the root error boundary. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { monitor } = useServices();
  useEffect(() => monitor.reportError(error), [monitor, error]);
  return (
    <FailureScreen
      title="Something went wrong"
      message="Your drafts and unsent work are still on this device."
      action={{ label: 'Go to Home', onPress: () => void retry().then(() => router.replace('/')) }}
    />
  );
}
