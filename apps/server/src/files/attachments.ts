import { ValidationError } from '@trm/domain/errors';
import { formatFilePath, parseFilePath } from '@trm/domain/files/paths';
import type { FormResponse } from '@trm/domain/forms/schemas';
import { isAnyOf } from '../db/expressions';
import type { Write } from '../db/write';

/** Makes the photos of `response` visible with `parentId`. Refuses any that its submitter did not upload. */
export async function attachPhotos({ db, orgId }: Write, parentId: string, response: FormResponse): Promise<void> {
  const { photoRefs, submittedById } = response;
  if (photoRefs.length === 0) return;

  const fileIds = photoRefs.flatMap((path) => parseFilePath(path)?.fileId ?? []);
  const ownFiles = await db
    .selectFrom('files')
    .select(['orgId', 'id as fileId'])
    .where('orgId', '=', orgId)
    .where('uploaderId', '=', submittedById)
    .where(isAnyOf('id', fileIds))
    .forKeyShare()
    .execute();
  const ownPaths = new Set(ownFiles.map(formatFilePath));
  if (photoRefs.some((path) => !ownPaths.has(path))) {
    throw new ValidationError(
      { photoRefs: 'A photo has not been uploaded by you. Add it again.' },
      'photo-not-uploaded',
    );
  }

  await db
    .insertInto('fileAttachments')
    .values(ownFiles.map((file) => ({ ...file, parentId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
