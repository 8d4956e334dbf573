import { render } from '@testing-library/react-native';
import { RecordCache } from '@trm/sync/cache';
import { formatCacheStoreId } from '@trm/sync/storage';
import type { ReactElement } from 'react';
import { buildMember, ORG_ID } from '../../../packages/domain/test/builders';
import { createMemoryStorage } from '../../../packages/sync/test/memory-storage';
import { AppProviders } from '../src/AppProviders';
import { DISABLED_MONITOR } from '../src/features/monitoring/monitor';
import { createRecordingNotifier } from './notifier';

function createMemoryPhotoStore() {
  const urisByFileId = new Map<string, string>();
  return {
    savePhoto: async (fileId, uri) => void urisByFileId.set(fileId, uri),
    getPhotoUri: async (fileId) => urisByFileId.get(fileId) ?? null,
    getFormPart: async () => null,
    deletePhoto: async (fileId) => void urisByFileId.delete(fileId),
  };
}

/** Renders `element` for a signed-in `member` whose cache also holds `records`, given as `{kind, record}`. */
export function renderSignedIn(element: ReactElement, { member = buildMember(), records = [], services = {} } = {}) {
  const openStore = createMemoryStorage();
  const session = { token: 'token', memberId: member.id, orgId: ORG_ID, openedOrgIds: [ORG_ID] };
  openStore('session').set('session', JSON.stringify(session));

  const organisation = { id: ORG_ID, name: 'North Shop', timezone: 'UTC', currency: 'GBP' };
  const changes = [{ kind: 'organisation', record: organisation }, { kind: 'member', record: member }, ...records];
  new RecordCache(openStore(formatCacheStoreId(member.id, ORG_ID))).replaceAll(
    changes.map((change) => ({ ...change, id: change.record.id })),
    { cursor: 'cursor', version: 1 },
  );

  const appServices = {
    serverUrl: 'http://127.0.0.1:0',
    openStore,
    runExclusive: (_name, operation) => operation(),
    photoStore: createMemoryPhotoStore(),
    notifier: createRecordingNotifier(),
    monitor: DISABLED_MONITOR,
    ...services,
  };
  return render(<AppProviders services={appServices}>{element}</AppProviders>);
}
