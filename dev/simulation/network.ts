import { IDEMPOTENCY_KEY_HEADER, VERSION_HEADER } from '@trm/domain/sync/changes';
import { toProblem } from '@trm/server/http/problems';
import type { Fetch, FetchOptions } from '@trm/sync/api-client';
import type { FeedSocket } from '@trm/sync/feed';
import { WebSocket } from 'ws';
import type { Random } from './random';
import type { SimulationServer } from './server';

const FAULT_PERCENTAGE = 25;

type DeliverRequest = () => Promise<Response>;

function throwNetworkError(): never {
  throw new TypeError('Simulated network failure');
}

/** One device's unreliable connection to the server. */
export class FaultyNetwork {
  hasFaults = true;
  faultCount = 0;
  /** The versions at which the server reported a commit, by idempotency key, whether or not the response arrived. */
  readonly commitVersionsByKey = new Map<string, Set<string>>();
  /** The idempotency keys that got a 409 after their commit, which means that the server ran them again. */
  readonly rerunKeys = new Set<string>();

  private isConnected = true;
  private socket: WebSocket | undefined;
  private readonly pendingResponses: Promise<Response>[] = [];
  private readonly delayedRequests: DeliverRequest[] = [];
  private readonly faults = {
    dropRequest: throwNetworkError,
    dropResponse: (deliverRequest) => deliverRequest().then(throwNetworkError),
    duplicateRequest: async (deliverRequest) => (await Promise.all([deliverRequest(), deliverRequest()]))[1],
    delayPastTimeout: (deliverRequest) => {
      this.delayedRequests.push(deliverRequest);
      throwNetworkError();
    },
    respondWithServerError: () => Response.json(toProblem(new Error('Simulated failure')), { status: 500 }),
    respondWithLoginPage: () => new Response('<!doctype html><title>Wi-Fi login</title>'),
  } satisfies Record<string, (deliverRequest: DeliverRequest) => Response | Promise<Response>>;

  constructor(
    private readonly server: SimulationServer,
    private readonly random: Random,
  ) {}

  readonly fetch: Fetch = async (url, options) => {
    if (!this.isConnected) throwNetworkError();
    const deliverRequest = (): Promise<Response> => {
      const pendingResponse = this.deliverRequest(url, options);
      this.pendingResponses.push(pendingResponse);
      return pendingResponse;
    };
    if (!this.hasFaults || !this.random.drawBoolean(FAULT_PERCENTAGE)) return deliverRequest();
    this.faultCount++;
    return this.random.pickItem(Object.values(this.faults))(deliverRequest);
  };

  readonly openSocket = (url: string): FeedSocket => {
    this.socket = new WebSocket(this.server.resolveUrl(url));
    if (!this.isConnected) this.socket.terminate();
    return this.socket;
  };

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (!isConnected) this.socket?.terminate();
  }

  /** Delivers the requests that the device gave up on, newest first, and waits for any that a killed app left in flight. */
  async deliverDelayedRequests(): Promise<void> {
    for (const deliverRequest of this.delayedRequests.splice(0).reverse()) await deliverRequest();
    await Promise.allSettled(this.pendingResponses.splice(0));
  }

  private async deliverRequest(url: string, { method, headers, body }: FetchOptions): Promise<Response> {
    const key = headers[IDEMPOTENCY_KEY_HEADER];
    const wasCommitted = key !== undefined && this.commitVersionsByKey.has(key);
    const response = await fetch(this.server.resolveUrl(url), { method, headers, body });
    if (wasCommitted && response.status === 409) this.rerunKeys.add(key);
    const version = response.headers.get(VERSION_HEADER);
    if (key && version) this.commitVersionsByKey.set(key, new Set(this.commitVersionsByKey.get(key)).add(version));
    // Buffered, so that a dropped response does not keep its connection busy.
    return new Response(await response.text(), response);
  }
}
