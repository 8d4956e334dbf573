import type { RecordKind, RecordsByKind } from '@trm/domain/sync/records';
import type { RecordLoader } from '../db/selection';
import { loadTemplates } from '../forms/queries';
import { loadMembers } from '../members/queries';
import { loadCachedNotifications } from '../notifications/queries';
import { loadOrganisations } from '../organisations/queries';
import { loadAbsences } from '../requests/leave';
import { loadCachedRequests, loadRequestTypes } from '../requests/queries';
import { loadSites } from '../sites/queries';
import { loadCachedTasks } from '../tasks/queries';

/** What a device holds of each kind. Snapshots and incremental pages share these, so they cannot disagree. */
export const RECORD_LOADERS: { [Kind in RecordKind]: RecordLoader<RecordsByKind[Kind]> } = {
  organisation: loadOrganisations,
  member: loadMembers,
  site: loadSites,
  template: loadTemplates,
  // Immutable, so never logged: a version is sent with each record that pins it.
  templateVersion: () => Promise.resolve([]),
  task: loadCachedTasks,
  requestType: loadRequestTypes,
  request: loadCachedRequests,
  absence: loadAbsences,
  notification: loadCachedNotifications,
};
