import { noop } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useIsOffline } from '../sync/client';
import { PhotoThumbnail, THUMBNAIL_SIZE } from './PhotoThumbnail';
import { photoUploaderAtom } from './uploader';

/** Uploads the photo while the form is being filled in, and shows how that goes. */
function UploadStatus({ path, label }: { path: string; label: string }): ReactNode {
  const uploader = useAtomValue(photoUploaderAtom);
  const isOffline = useIsOffline();
  const state = useSyncExternalStore(uploader.subscribe, () => uploader.getState(path));

  // A failure shows through `state`.
  useEffect(() => {
    if (!isOffline) uploader.uploadPhoto(path).catch(noop);
  }, [uploader, path, isOffline]);

  if (state?.status === 'uploading') return <ProgressBar label={`Uploading ${label}`} fraction={state.fraction} />;
  if (state?.status === 'failed' && !isOffline) {
    return (
      <>
        <Text variant="bodySmall" tone="danger" role="alert">
          {state.error instanceof Error ? state.error.message : 'Not uploaded'}
        </Text>
        <Button label="Retry" onPress={() => void uploader.uploadPhoto(path).catch(noop)} />
      </>
    );
  }
  return (
    <Text variant="bodySmall" tone="faint">
      {state?.status === 'uploaded' ? 'Uploaded' : 'On this device'}
    </Text>
  );
}

export function AttachedPhoto({
  path,
  label,
  onRemove,
}: {
  path: string;
  label: string;
  onRemove: () => void;
}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Column gap="xs" style={{ width: THUMBNAIL_SIZE }}>
      <PhotoThumbnail path={path} label={label} />
      <UploadStatus path={path} label={label} />
      <Button variant="text" label="Remove" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Remove this photo?"
          message="It will no longer be part of your answer."
          confirmLabel="Remove"
          onConfirm={onRemove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
