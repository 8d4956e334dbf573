import { ConflictError, ProblemError } from '@trm/domain/errors';
import { formatFilePath, type UploadedFile } from '@trm/domain/files/paths';
import type { MemberWrite } from '../db/write';
import type { Services } from '../services';

/** Stores `photo` as `fileId`. Uploading an id again keeps the first content, so a submitted photo cannot be swapped. */
export async function storePhoto(
  { fileStore, logger }: Services,
  write: MemberWrite,
  fileId: string,
  photo: Buffer,
): Promise<UploadedFile> {
  const { db, orgId, actor, now } = write;
  const storageKey = `${orgId}/${write.createId()}.jpg`;
  const file = await db
    .insertInto('files')
    .values({ orgId, id: fileId, uploaderId: actor.id, storageKey, uploadedAt: now })
    .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet({ uploadedAt: now }))
    .returning(['uploaderId', 'storageKey'])
    .executeTakeFirstOrThrow();
  if (file.uploaderId !== actor.id) throw new ConflictError('duplicate-id', 'A file with this id already exists.');

  if (file.storageKey === storageKey) {
    await fileStore.writeFile(storageKey, photo).catch((err: unknown) => {
      logger.error({ err }, 'Writing to the file store failed');
      throw new ProblemError(
        507,
        'file-store-unavailable',
        'The server has no room for photos right now. Tell your admin.',
      );
    });
  }
  return { path: formatFilePath({ orgId, fileId }) };
}
