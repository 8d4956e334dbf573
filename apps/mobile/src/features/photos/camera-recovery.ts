import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../services';
import { useActor } from '../sync/records';

const MARKER_KEY = 'field-awaiting-camera';

/** The draft that the surrounding form saves to, or null in a preview. */
export const DraftIdContext = createContext<string | null>(null);

/**
 * Android may destroy the app while the camera is open. This calls `onInterrupted` when the field that opened it is
 * shown again, and returns the function that wraps each use of the camera.
 */
export function useCameraRecovery(
  fieldId: string,
  onInterrupted: () => void,
): (takePhoto: () => Promise<void>) => Promise<void> {
  const { openStore } = useServices();
  const [store] = useState(() => openStore('camera'));
  const marker = [useActor().id, use(DraftIdContext), fieldId].join('/');

  const handleInterruption = useEffectEvent(onInterrupted);
  useEffect(() => {
    if (store.getString(MARKER_KEY) !== marker) return;
    store.remove(MARKER_KEY);
    handleInterruption();
  }, [store, marker]);

  return (takePhoto) => {
    store.set(MARKER_KEY, marker);
    return takePhoto().finally(() => store.remove(MARKER_KEY));
  };
}
