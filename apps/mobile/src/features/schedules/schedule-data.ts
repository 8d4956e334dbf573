import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  previewSchema,
  scheduleSchema,
  type Preview,
  type PreviewInput,
  type Schedule,
} from '@trm/domain/schedules/schemas';
import { useSyncClient } from '../sync/client';
import { SERVER_DATA_KEY, useServerQuery } from '../sync/server-data';

/** Both the app's route and the API's path. */
export function getSchedulePath(scheduleId: string): string {
  return `/schedules/${encodeURIComponent(scheduleId)}`;
}

export function useSchedule(scheduleId: string): UseQueryResult<Schedule> {
  return useServerQuery({ path: getSchedulePath(scheduleId), schema: scheduleSchema });
}

/** Asks the server, because named time zones are unreliable on Hermes. */
export function useRunPreview(body: PreviewInput): UseQueryResult<Preview> {
  const { api } = useSyncClient();
  const path = '/schedules/preview';
  return useQuery({
    queryKey: [SERVER_DATA_KEY, api.buildUrl(path), body],
    queryFn: () => api.request({ method: 'POST', path, body, schema: previewSchema }),
    placeholderData: keepPreviousData,
  });
}
