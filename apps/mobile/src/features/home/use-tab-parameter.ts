import { useLocalSearchParams, useNavigation } from 'expo-router';
import { startTransition, useOptimistic } from 'react';

type HomeParameters = Partial<Record<'tab', string>>;

interface HomeNavigation {
  isFocused: () => boolean;
  setParams: (parameters: HomeParameters) => void;
}

function waitForNextPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Home's `tab` route parameter. A new value is painted before it reaches the router, which renders every navigator. */
export function useTabParameter(): [tabId: string | undefined, setTabId: (tabId: string) => void] {
  const navigation = useNavigation<HomeNavigation>();
  const [tabId, setOptimisticTabId] = useOptimistic(useLocalSearchParams<HomeParameters>().tab);
  const setTabId = (tab: string): void =>
    startTransition(async () => {
      setOptimisticTabId(tab);
      await waitForNextPaint();
      if (navigation.isFocused()) navigation.setParams({ tab });
    });
  return [tabId, setTabId];
}
