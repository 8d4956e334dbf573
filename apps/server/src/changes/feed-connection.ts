import { parseInput, ValidationError } from '@trm/domain/errors';
import type { Actor } from '@trm/domain/members/permissions';
import { subscribeFrameSchema, type ServerFrame, type SubscribeFrame } from '@trm/domain/sync/changes';
import type { WebSocket } from '@fastify/websocket';
import { isEqual } from 'es-toolkit';
import { toProblem } from '../http/problems';
import type { Services } from '../services';
import { authenticateToken, requireActor } from '../sign-in/sessions';
import { listScopes } from './cursor';
import type { FeedReader } from './feed-reader';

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
  /** As of the previous push. */
  private actor: Actor | undefined;
  private unsubscribe: (() => void) | undefined;
  private isPushing = false;
  private isPushRequested = false;
  private hasAnsweredPing = true;

  constructor(
    private readonly services: Services,
    private readonly reader: FeedReader,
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

  private async authenticateMember({ token }: SubscribeFrame): Promise<Actor> {
    return requireActor(await authenticateToken(this.services, token, this.orgId));
  }

  private async pushChanges(subscription: SubscribeFrame): Promise<void> {
    const { reader, orgId } = this;
    const isFirstPush = !this.actor;
    const knownActor = this.actor ?? (await this.authenticateMember(subscription));
    if (!this.isOpen()) return;
    this.unsubscribe ??= this.services.changeBus.subscribe(
      orgId,
      listScopes(knownActor),
      () => void this.requestPush(),
    );

    const { page, nextCursor } = await reader.readUpdate(knownActor, subscription.cursor ?? undefined);
    // Authenticated after every read. Deactivation is itself a change, so it closes the socket at once.
    const actor = await this.authenticateMember(subscription);
    this.actor = actor;
    if (!isEqual(actor.roles, knownActor.roles)) {
      // The page was read with the former roles.
      this.isPushRequested = true;
    } else if (!page || page.items.length > 0 || isFirstPush) {
      subscription.cursor = nextCursor;
      this.sendFrame(page ? { type: 'changes', ...page } : { type: 'pull' });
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
