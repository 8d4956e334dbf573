import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

/** Opens `member`'s feed and waits for the server's first frame. The socket closes with the test. */
export async function openFeed(serverUrl: string, member: { orgId: string; token: string }, cursor?: string) {
  const socket = new WebSocket(`${serverUrl}/orgs/${member.orgId}/feed`);
  onTestFinished(() => socket.terminate());
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closeCode = new Promise((resolve) => socket.on('close', resolve));

  await once(socket, 'open');
  socket.send(JSON.stringify({ token: member.token, cursor }));
  await once(socket, 'message');

  const waitForChange = (recordId: string) =>
    vi.waitUntil(() => frames.flatMap((frame) => frame.items ?? []).find(({ id }) => id === recordId), 20_000);
  return { socket, frames, closeCode, waitForChange };
}
