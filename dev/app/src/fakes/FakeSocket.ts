import type { Socket } from '@crewfold/mobile/src/services/types';

/** Connects to nothing. A test plays the server's side through the `simulate` methods. */
export class FakeSocket implements Socket {
  onopen: Socket['onopen'] = null;
  onmessage: Socket['onmessage'] = null;
  onclose: Socket['onclose'] = null;
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  constructor(readonly url: string) {}

  send(message: unknown): void {
    this.sentMessages.push(message);
  }

  close(): void {
    this.isClosed = true;
  }

  simulateOpen(): void {
    this.onopen?.(new Event('open'));
  }

  simulateMessage(message: object): void {
    this.onmessage?.({ data: JSON.stringify(message) } as MessageEvent);
  }

  simulateClose(code: number): void {
    this.isClosed = true;
    this.onclose?.({ code } as CloseEvent);
  }
}
