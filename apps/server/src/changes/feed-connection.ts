import { parseInput, ValidationError } from '@trm/domain/errors';
import { subscribeFrameSchema, type ServerFrame, type SubscribeFrame } from '@trm/domain/sync/changes';
import type { WebSocket } from '@fastify/websocket';
import { encodeCursor } from '../db/pagination';
import { toProblem } from '../http/problems';
import type { Services } from '../services';
import { authenticateToken, requireActor } from '../sign-in/sessions';
import { getHeadPosition, listScopes } from './cursor';
import { readChanges } from './queries';

const SUBSCRIBE_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_BUFFERED_BYTES = 2 * 1024 * 1024;
/** A refusal closes the socket with this plus the HTTP status, such as 4401. */
const CLOSE_CODE_BASE = 4000;

function parseFrame(text: string): SubscribeFrame {
  try {
    return parseInput(subscribeFrameSchema, JSON.parse(text));
  } catch {
    throw new ValidationError({ frame: 'A frame must be JSON with a token and an optional cursor' });
  }
}

/** Pushes one member's change pages to one socket. */
export class FeedConnection {
  private subscription: SubscribeFrame | undefined;
  private unsubscribe: (() => void) | undefined;
  private isPushing = false;
  private isPushRequested = false;
  private hasAnsweredPing = true;

  constructor(
    private readonly services: Services,
    private readonly socket: WebSocket,
    private readonly orgId: string,
  ) {}

  start(): void {
    const subscribeTimer = setTimeout(() => {
      if (!this.subscription) this.socket.close(CLOSE_CODE_BASE + 401);
    }, SUBSCRIBE_TIMEOUT_MS);
    const heartbeatTimer = setInterval(() => {
      this.checkHeartbeat();
    }, HEARTBEAT_INTERVAL_MS);

    this.socket.on('pong', () => (this.hasAnsweredPing = true));
    this.socket.on('message', (data: Buffer) => {
      try {
        this.subscription = parseFrame(data.toString());
        void this.requestPush();
      } catch (error) {
        this.closeWithProblem(error);
      }
    });
    this.socket.on('close', () => {
      clearTimeout(subscribeTimer);
      clearInterval(heartbeatTimer);
      this.unsubscribe?.();
    });
  }

  private isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private checkHeartbeat(): void {
    if (this.hasAnsweredPing) this.socket.ping();
    else this.socket.terminate();
    this.hasAnsweredPing = false;
  }

  /** Runs one push at a time. Requests that arrive during a push are served by one more. */
  private async requestPush(): Promise<void> {
    this.isPushRequested = true;
    if (this.isPushing) return;
    this.isPushing = true;
    try {
      while (this.isPushRequested && this.subscription && this.isOpen()) {
        this.isPushRequested = false;
        await this.pushChanges(this.subscription);
      }
    } catch (error) {
      this.closeWithProblem(error);
    } finally {
      this.isPushing = false;
    }
  }

  private async pushChanges(subscription: SubscribeFrame): Promise<void> {
    const { db, clock, changeBus } = this.services;
    // Authenticated on every push. Deactivation is itself a change, so it closes the socket at once.
    const actor = requireActor(await authenticateToken(this.services, subscription.token, this.orgId));
    if (!this.isOpen()) return;
    const isFirstPush = !this.unsubscribe;
    this.unsubscribe ??= changeBus.subscribe(this.orgId, listScopes(actor), () => void this.requestPush());

    const context = { db, actor, now: clock.getNow() };
    const page = await readChanges(context, subscription.cursor ?? encodeCursor(await getHeadPosition(context)));
    if (page.fromCursor === null || page.hasMore) {
      // Snapshots and backlogs are pulled over HTTP, at the client's pace.
      subscription.cursor = encodeCursor(await getHeadPosition(context));
      this.sendFrame({ type: 'pull' });
    } else if (page.items.length > 0 || isFirstPush) {
      subscription.cursor = page.nextCursor;
      this.sendFrame({ ...page, type: 'changes' });
    }
  }

  private sendFrame(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(frame));
  }

  private closeWithProblem(error: unknown): void {
    const problem = toProblem(error);
    if (problem.status >= 500 && this.isOpen()) this.services.logger.error({ err: error }, 'Feed push failed');
    this.sendFrame({ type: 'problem', problem });
    this.socket.close(CLOSE_CODE_BASE + problem.status);
  }
}
