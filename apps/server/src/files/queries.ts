import { applySelection, type RecordLoader } from '../db/selection';
import { hasVisibleParent } from '../history/visibility';
import type { StoredFile } from './tables';

/** A file is visible with the records it is attached to, and to its uploader until it is attached. */
export const loadFiles: RecordLoader<StoredFile> = ({ db, actor }, selection) => {
  const files = db
    .selectFrom('files')
    .selectAll()
    .where('orgId', '=', actor.orgId)
    .where((eb) => {
      const attachments = eb
        .selectFrom('fileAttachments')
        .select('parentId')
        .whereRef('fileAttachments.orgId', '=', 'files.orgId')
        .whereRef('fileAttachments.fileId', '=', 'files.id');
      return eb.or([
        eb.exists(attachments.where(hasVisibleParent(actor, 'fileAttachments.parentId'))),
        eb.and([eb('uploaderId', '=', actor.id), eb.not(eb.exists(attachments))]),
      ]);
    });
  return applySelection(files, selection).execute();
};
