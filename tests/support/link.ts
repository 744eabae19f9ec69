import { EventEmitter, once } from "node:events";
import { connect, createServer, type AddressInfo, type Server, type Socket } from "node:net";

import { addressesOn, type Part } from "@/dev/stack/addresses";

import { stack } from "./stack";
import { Wire, type Speed } from "./wire";

const SERVICES = ["auth", "firestore", "functions", "bucket"] as const;

type Service = (typeof SERVICES)[number];

type Fault =
  | { kind: "cut" }
  | { kind: "hang" }
  | { kind: "drop-replies"; after: string }
  | { kind: "answer"; status: number; body: string };

interface Connection {
  service: Service;
  losesReplies: boolean;
  close(): void;
}

export async function openLink() {
  const link = new Link();
  await link.listen();
  return link;
}

/**
 * One device's network: a TCP proxy in front of the stack, which a test can break or slow down.
 * A fault applies to every service unless one is named, and lasts until `restore`.
 */
export class Link {
  /** Give these to the device in place of the stack's own. */
  readonly addresses = addressesOn(stack.host, (part) => this.ports.get(part) ?? stack.port(part));
  readonly bytesSent = { auth: 0, firestore: 0, functions: 0, bucket: 0 };
  readonly bytesReceived = { ...this.bytesSent };

  private readonly ports = new Map<Part, number>();
  private readonly servers: Server[] = [];
  private readonly connections = new Set<Connection>();
  private readonly faults = new Map<Service, Fault>();
  private readonly events = new EventEmitter().setMaxListeners(0);
  private readonly up = new Wire();
  private readonly down = new Wire();

  async listen() {
    for (const service of SERVICES) {
      const server = createServer({ noDelay: true }, (device) => this.accept(service, device));
      await once(server.listen(0, stack.host), "listening");
      this.servers.push(server);
      this.ports.set(service, (server.address() as AddressInfo).port);
    }
  }

  /** The server signs URLs for the bucket's own address. This sends one through the link. */
  reroute(url: string) {
    return url.replace(stack.url("bucket"), this.addresses.url("bucket"));
  }

  /** No signal: open connections break, and new ones fail at once. */
  cut(only?: Service) {
    this.setFault({ kind: "cut" }, only);
    this.closeConnections(({ service }) => !only || service === only);
  }

  get hangs() {
    return this.faults.get("firestore")?.kind === "hang";
  }

  /** Connections open, but nothing gets through. */
  hang(only?: Service) {
    this.setFault({ kind: "hang" }, only);
  }

  /**
   * Requests arrive, but their replies are lost. With `after`, a connection works until it has
   * carried a request with that text. Resolves when the first reply has been lost.
   */
  async dropReplies({ only, after = "" }: { only?: Service; after?: string } = {}) {
    this.setFault({ kind: "drop-replies", after }, only);
    await once(this.events, "reply-lost");
  }

  /** Requests get this HTTP status without reaching the service. Resolves at the first. */
  async answerWith(status: number, only: Service, body = "") {
    this.setFault({ kind: "answer", status, body }, only);
    await once(this.events, "answered");
  }

  /** Every operation is refused with this problem, as a later release of the server might. */
  refuseCalls(problem: { code: string; message: string }) {
    const error = { status: "FAILED_PRECONDITION", message: problem.message, details: problem };
    return this.answerWith(400, "functions", JSON.stringify({ error }));
  }

  /** A list that fills with all that the service sends to the device from now on. */
  recordReplies(service: Service) {
    return this.record(`reply-from-${service}`);
  }

  recordRequests(service: Service) {
    return this.record(`request-to-${service}`);
  }

  private record(event: string) {
    const chunks: Buffer[] = [];
    this.events.on(event, (chunk) => chunks.push(chunk));
    return chunks;
  }

  throttle(speed: Speed | null) {
    this.up.speed = speed;
    this.down.speed = speed;
  }

  restore() {
    this.faults.clear();
    this.throttle(null);
    this.closeConnections(({ losesReplies }) => losesReplies);
    this.events.emit("changed");
  }

  /** As when the app is killed. Any fault stays. */
  dropConnections() {
    this.closeConnections(() => true);
  }

  close() {
    this.cut();
    for (const server of this.servers) server.close();
  }

  private setFault(fault: Fault, only?: Service) {
    for (const service of only ? [only] : SERVICES) this.faults.set(service, fault);
    this.events.emit("changed");
  }

  private closeConnections(matches: (connection: Connection) => boolean) {
    for (const connection of [...this.connections].filter(matches)) connection.close();
  }

  private accept(service: Service, device: Socket) {
    if (this.faults.get(service)?.kind === "cut") {
      device.resetAndDestroy();
      return;
    }

    const server = connect({ host: stack.host, port: stack.port(service), noDelay: true });
    const close = () => {
      this.connections.delete(connection);
      device.destroy();
      server.destroy();
    };
    const connection = { service, losesReplies: false, close };
    this.connections.add(connection);
    device.on("error", close);
    server.on("error", close);

    Promise.all([
      this.up.carry(this.requests(connection, device), server),
      this.down.carry(this.replies(connection, server), device),
    ]).then(close, close);
  }

  private async *requests(connection: Connection, device: Socket) {
    for await (const chunk of this.heldWhileHanging(connection, device)) {
      const fault = this.faults.get(connection.service);
      if (fault?.kind === "answer" && device.writable) {
        const headers = `content-length: ${Buffer.byteLength(fault.body)}\r\nconnection: close`;
        device.end(`HTTP/1.1 ${fault.status} \r\n${headers}\r\n\r\n${fault.body}`);
        this.events.emit("answered");
      }
      if (device.writableEnded) continue;
      if (fault?.kind === "drop-replies" && chunk.includes(fault.after)) {
        connection.losesReplies = true;
      }
      this.bytesSent[connection.service] += chunk.length;
      this.events.emit(`request-to-${connection.service}`, chunk);
      yield chunk;
    }
  }

  private async *replies(connection: Connection, server: Socket) {
    for await (const chunk of this.heldWhileHanging(connection, server)) {
      if (connection.losesReplies) {
        this.events.emit("reply-lost");
        continue;
      }
      this.bytesReceived[connection.service] += chunk.length;
      this.events.emit(`reply-from-${connection.service}`, chunk);
      yield chunk;
    }
  }

  private async *heldWhileHanging(connection: Connection, chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      while (this.faults.get(connection.service)?.kind === "hang") {
        await once(this.events, "changed");
      }
      if (this.connections.has(connection)) yield chunk;
    }
  }
}
