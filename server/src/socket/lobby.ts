/** The places for sockets that have not been admitted. No one address can take them all. */
import {
  MAX_UNGREETED_SOCKETS,
  MAX_UNGREETED_SOCKETS_PER_ADDRESS,
} from '@bulkhead/protocol/limits/traffic';
import type { WebSocket } from 'ws';

export class Lobby {
  readonly #networks = new Map<WebSocket, string>();
  readonly #counts = new Map<string, number>();

  hasRoomFor(network: string): boolean {
    return (
      this.#networks.size < MAX_UNGREETED_SOCKETS &&
      this.#countOf(network) < MAX_UNGREETED_SOCKETS_PER_ADDRESS
    );
  }

  enter(socket: WebSocket, network: string): void {
    this.#networks.set(socket, network);
    this.#counts.set(network, this.#countOf(network) + 1);
  }

  leave(socket: WebSocket): void {
    const network = this.#networks.get(socket);
    if (network === undefined) return;
    this.#networks.delete(socket);
    const remaining = this.#countOf(network) - 1;
    if (remaining > 0) this.#counts.set(network, remaining);
    else this.#counts.delete(network);
  }

  #countOf(network: string): number {
    return this.#counts.get(network) ?? 0;
  }
}
