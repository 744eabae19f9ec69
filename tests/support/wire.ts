import type { Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

const PACKET_BYTES = 1460;

export interface Speed {
  kbitPerSecond: number;
  roundTripMs: number;
}

/** One direction of a link. All of the link's connections share its bandwidth. */
export class Wire {
  speed: Speed | null = null;
  private busyUntil = 0;

  /** Carries the chunks to the socket in order, and then ends it. */
  async carry(chunks: AsyncIterable<Buffer>, to: Socket) {
    let delivered: Promise<unknown> = Promise.resolve();
    for await (const chunk of chunks) {
      for await (const packet of this.paced(chunk)) {
        const arrival = this.speed && sleep(this.speed.roundTripMs / 2);
        delivered = Promise.all([delivered, arrival]).then(() => to.write(packet));
      }
    }
    await delivered;
    to.end();
  }

  private async *paced(chunk: Buffer) {
    let rest = chunk;
    while (this.speed && rest.length > 0) {
      const packet = rest.subarray(0, PACKET_BYTES);
      rest = rest.subarray(PACKET_BYTES);
      const now = performance.now();
      const sendingMs = (packet.length * 8) / this.speed.kbitPerSecond;
      this.busyUntil = Math.max(this.busyUntil, now) + sendingMs;
      await sleep(this.busyUntil - now);
      yield packet;
    }
    if (rest.length > 0) yield rest;
  }
}
