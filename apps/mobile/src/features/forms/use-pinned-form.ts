import { getPinnedVersionId, type TemplatePin, type TemplateVersion } from '@trm/domain/forms/schemas';
import { useLoadedRecord, type LoadedRecord } from '../sync/server-data';

export type PinnedForm = Pick<TemplateVersion, 'name' | 'fields'>;

const NO_FORM: PinnedForm = { name: '', fields: [] };

/** Loads the template version that `pin` refers to. A record without a template has a form with no fields. */
export function usePinnedForm(pin: TemplatePin | undefined): LoadedRecord<PinnedForm> {
  const versionId = pin ? getPinnedVersionId(pin) : null;
  const loadedVersion = useLoadedRecord(
    'templateVersion',
    versionId,
    `/templates/${pin?.templateId ?? ''}/versions/${pin?.templateVersion ?? ''}`,
  );
  return pin && versionId === null ? { ...loadedVersion, record: NO_FORM } : loadedVersion;
}
