import type { Member } from '@trm/domain/members/schemas';
import type { Write } from '../db/write';

export const pauseUnrunnableSchedules: (write: Write, member: Member) => Promise<void> = () => Promise.resolve();
