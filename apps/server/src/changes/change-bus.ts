import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { chunk } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from '../services';

const CHANNEL = 'changes';
// A topic is 74 bytes with its separator, and a NOTIFY payload is limited to 7,999.
const TOPICS_PER_NOTIFY = 100;
const RECONNECT_DELAY_MS = 1000;

function formatTopic(orgId: string, scope: string): string {
  return `${orgId}:${scope}`;
}

/** Tells subscribers on every server which scopes have new changes. It carries no data: they read the log. */
export class ChangeBus {
  private readonly serverId = randomUUID();
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private readonly unsentTopics = new Set<string>();
  private notifyLoop: Promise<void> | undefined;
  private listenClient: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly pool: pg.Pool,
    private readonly logger: Logger,
  ) {}

  /** Opens the LISTEN connection, and reopens it whenever it ends. */
  async start(): Promise<void> {
    const client = new pg.Client(this.pool.options);
    this.listenClient = client;
    client.on('error', (err) => {
      this.logger.warn({ err }, 'LISTEN connection lost');
    });
    client.once('end', () => {
      if (!this.isStopped) this.reconnectTimer = setTimeout(() => void this.start(), RECONNECT_DELAY_MS);
    });
    client.on('notification', ({ payload = '' }) => {
      const [senderId, ...topics] = payload.split(' ');
      if (senderId !== this.serverId) for (const topic of topics) this.emitter.emit(topic);
    });

    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      // Notifications sent while there was no connection are lost, so every subscriber reads again.
      for (const topic of this.emitter.eventNames()) this.emitter.emit(topic);
    } catch (err) {
      this.logger.warn({ err }, 'LISTEN connection failed');
      await client.end();
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.notifyLoop;
    await this.listenClient?.end();
  }

  /** Calls `listener` after each commit that touches one of `scopes`. Returns the function that unsubscribes. */
  subscribe(orgId: string, scopes: readonly string[], listener: () => void): () => void {
    const topics = scopes.map((scope) => formatTopic(orgId, scope));
    for (const topic of topics) this.emitter.on(topic, listener);
    return () => {
      for (const topic of topics) this.emitter.off(topic, listener);
    };
  }

  publish(orgId: string, scopes: Iterable<string>): void {
    for (const scope of scopes) {
      const topic = formatTopic(orgId, scope);
      this.emitter.emit(topic);
      this.unsentTopics.add(topic);
    }
    if (this.unsentTopics.size > 0) this.notifyLoop ??= this.notifyOtherServers();
  }

  /** Keeps one NOTIFY in flight, so that a burst of writes is coalesced. */
  private async notifyOtherServers(): Promise<void> {
    while (this.unsentTopics.size > 0) {
      const payloads = chunk([...this.unsentTopics], TOPICS_PER_NOTIFY).map((topics) =>
        [this.serverId, ...topics].join(' '),
      );
      this.unsentTopics.clear();
      try {
        await this.pool.query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [CHANNEL, payloads]);
      } catch (err) {
        // Clients of other servers receive these changes with their next periodic pull.
        this.logger.warn({ err }, 'NOTIFY failed');
      }
    }
    this.notifyLoop = undefined;
  }
}
