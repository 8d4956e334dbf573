import Camera from '@lucide/icons/icons/camera';
import Images from '@lucide/icons/icons/images';
import { useMutation } from '@tanstack/react-query';
import { formatFilePath } from '@trm/domain/files/paths';
import { MAX_PHOTOS_PER_FIELD } from '@trm/domain/forms/schemas';
import { noop } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { v4 as createRandomId } from 'uuid';
import { useServices } from '../../services';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FieldFrame, type FieldFrameProps } from '../../ui/FieldFrame';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { useSyncClient } from '../sync/client';
import { useActor } from '../sync/records';
import { AttachedPhoto } from './AttachedPhoto';
import { useCameraRecovery } from './camera-recovery';
import { PhotoAccessDeniedError, pickPhotos, type PhotoSource } from './capture';
import { pendingCapturesAtom } from './pending-captures';
import { shrinkPhoto } from './shrink-photo';

const SOURCES = [
  { source: 'camera', label: 'Take photo', icon: Camera },
  { source: 'library', label: 'Choose photo', icon: Images },
] as const;

// A page cannot open the browser's settings.
const OPEN_SETTINGS_ACTION =
  Platform.OS === 'web' ? undefined : { label: 'Open Settings', onPress: () => void Linking.openSettings() };

function CaptureError({ error }: { error: Error }): ReactNode {
  if (error instanceof PhotoAccessDeniedError)
    return <Banner tone="warning" message={error.message} action={OPEN_SETTINGS_ACTION} />;
  return (
    <Banner
      tone="danger"
      message="That photo could not be added. Check that it is an image and that this device has free space."
    />
  );
}

interface PhotoFieldProps extends FieldFrameProps {
  fieldId: string;
  paths: string[];
  /** Takes an updater, because photos arrive asynchronously while the field may change. */
  onChange: (update: (paths: string[]) => string[]) => void;
}

export function PhotoField({ fieldId, paths, onChange, ...frameProps }: PhotoFieldProps): ReactNode {
  const { photoStore } = useServices();
  const { orgId } = useActor();
  const client = useSyncClient();
  const pendingCaptures = useAtomValue(pendingCapturesAtom);
  const remainingCount = MAX_PHOTOS_PER_FIELD - paths.length;

  async function addPhotos(source: PhotoSource): Promise<void> {
    for (const photo of await pickPhotos(source, remainingCount)) {
      const fileId = createRandomId();
      const path = formatFilePath({ orgId, fileId });
      // In this order, so that after a crash no photo is unowned and no draft cites a missing one.
      client.registerPhoto(path);
      await photoStore.savePhoto(fileId, await shrinkPhoto(photo));
      onChange((currentPaths) => [...currentPaths, path]);
    }
  }

  const capture = useMutation({
    mutationFn: (source: PhotoSource) => pendingCaptures.trackCapture(addPhotos(source)),
  });
  const runWithRecovery = useCameraRecovery(fieldId, () => capture.mutate('interrupted-camera'));

  function startCapture(source: PhotoSource): void {
    // A failure shows through `capture.error`.
    if (source === 'camera' && Platform.OS === 'android')
      runWithRecovery(() => capture.mutateAsync(source)).catch(noop);
    else capture.mutate(source);
  }

  return (
    <FieldFrame
      {...frameProps}
      hint={remainingCount > 0 ? undefined : `A field takes up to ${MAX_PHOTOS_PER_FIELD} photos`}
    >
      <Column gap="sm" role="group" aria-label={frameProps.label}>
        {paths.length > 0 && (
          <Row wrap style={layoutStyles.alignTop}>
            {paths.map((path, index) => (
              <AttachedPhoto
                key={path}
                path={path}
                label={`${frameProps.label}, photo ${index + 1}`}
                onRemove={() => onChange((currentPaths) => currentPaths.filter((otherPath) => otherPath !== path))}
              />
            ))}
          </Row>
        )}
        <Row wrap>
          {SOURCES.map(({ source, label, icon }) => (
            <Button
              key={source}
              label={label}
              icon={icon}
              disabled={remainingCount <= 0}
              loading={capture.isPending && capture.variables === source}
              onPress={() => startCapture(source)}
            />
          ))}
        </Row>
        {capture.error && <CaptureError error={capture.error} />}
      </Column>
    </FieldFrame>
  );
}
