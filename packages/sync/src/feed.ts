import { serverFrameSchema, type ServerFrame, type SubscribeFrame } from '@trm/domain/sync/changes';
import { getBackoffDelay } from './backoff';

/** The part of the standard WebSocket that the feed uses. */
export interface FeedSocket {
  addEventListener: {
    (type: 'open' | 'close' | 'error', listener: () => void): void;
    (type: 'message', listener: (event: { data: unknown }) => void): void;
  };
  send: (data: string) => void;
  close: () => void;
}

interface FeedOptions {
  openSocket: () => FeedSocket;
  getSubscription: () => SubscribeFrame;
  onFrame: (frame: ServerFrame) => void;
  onConnectionChange: () => void;
}

function parseFrame(data: unknown): ServerFrame {
  try {
    return serverFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    return { type: 'pull' };
  }
}

/** Keeps a socket to the change feed open. */
export class Feed {
  private socket: FeedSocket | undefined;
  private isOpen = false;
  private failureCount = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: FeedOptions) {}

  connect(): void {
    if (this.socket) return;
    clearTimeout(this.reconnectTimer);
    const socket = this.options.openSocket();
    this.socket = socket;

    socket.addEventListener('open', () => {
      this.isOpen = true;
      this.sendSubscription();
      this.options.onConnectionChange();
    });
    socket.addEventListener('message', ({ data }) => {
      if (socket !== this.socket) return;
      const frame = parseFrame(data);
      if (frame.type !== 'problem') this.failureCount = 0;
      this.options.onFrame(frame);
    });
    socket.addEventListener('error', () => this.scheduleReconnect(socket));
    socket.addEventListener('close', () => this.scheduleReconnect(socket));
  }

  disconnect(): void {
    const { socket } = this;
    clearTimeout(this.reconnectTimer);
    this.socket = undefined;
    this.isOpen = false;
    socket?.close();
  }

  /** Tells the server the current cursor, so that its next page starts there. */
  sendSubscription(): void {
    if (this.isOpen) this.socket?.send(JSON.stringify(this.options.getSubscription()));
  }

  private scheduleReconnect(closedSocket: FeedSocket): void {
    if (closedSocket !== this.socket) return;
    const wasOpen = this.isOpen;
    this.disconnect();
    this.reconnectTimer = setTimeout(() => this.connect(), getBackoffDelay(this.failureCount++));
    if (wasOpen) this.options.onConnectionChange();
  }
}
