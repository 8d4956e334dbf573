import { useEffect } from 'react';

/** While `isActive`, asks before the browser's own Back, Reload or Close, which the navigator cannot prevent. */
export function useBrowserLeaveGuard(isActive: boolean, question: string): void {
  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    const options = { signal: controller.signal };
    const confirmTraversal = (event: NavigateEvent): void => {
      const isBackOrForward = event.navigationType === 'traverse' && event.userInitiated;
      if (isBackOrForward && event.cancelable && !window.confirm(question)) event.preventDefault();
    };
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    if ('navigation' in window) window.navigation.addEventListener('navigate', confirmTraversal, options);
    return () => controller.abort();
  }, [isActive, question]);
}
