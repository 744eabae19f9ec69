import { reachServer, reconnectNow, watchConnection } from "@/services/connection.service";
import type { CompanyServer } from "@/services/firebase";
import { type Stop, stopAll } from "@/services/listen";
import { type ConnectionStatus, createConnectionStore } from "@/stores/connection-store";

import { logUnexpected } from "./log";
import { createWorker, type Worker } from "./worker";

/** A break shorter than this, such as a change of network, is not worth telling the user. */
const SHORT_BREAK_MS = 1500;

/** A connection that hangs reports nothing, so this much silence at the start counts as no signal. */
const FIRST_ANSWER_MS = 8000;

const FIRST_WAIT_FOR_CHANGES_MS = 10_000;
const LONGEST_WAIT_FOR_CHANGES_MS = 5 * 60_000;

/** Knows whether listeners are hearing from the server. It alone decides when they reconnect. */
export class Connection {
  readonly store = createConnectionStore();
  private isStarted = false;
  private isCutOff = false;
  private offlineTimer = setTimeout(() => this.report("offline"), FIRST_ANSWER_MS);
  private changesTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly stops: Stop[] = [];

  /** The radio says nothing when one useless bar becomes three, so the server is asked. */
  private readonly probe: Worker = createWorker(async () => {
    if (this.isCutOff) await reachServer(this.server);
    this.reconnectIfCutOff();
    return "idle";
  });

  constructor(private readonly server: CompanyServer) {}

  start(): void {
    this.isStarted = true;
    this.stops.push(
      watchConnection(this.server, (isLive) => {
        this.isCutOff = !isLive;
        clearTimeout(this.offlineTimer);
        if (isLive) this.report("online");
        else this.offlineTimer = setTimeout(() => this.report("offline"), SHORT_BREAK_MS);
      }),
      // Sending has connections of its own, and what happens to them says something about the signal.
      this.store.subscribe(({ sendFault }, before) => {
        if (!sendFault && before.sendFault) this.reconnectIfCutOff();
        if (sendFault?.code === "slow" && before.sendFault?.code !== "slow") this.reconnect();
      }),
    );
  }

  /** For when signal may be back. */
  reconnectIfCutOff(): void {
    if (this.isCutOff) this.reconnect();
  }

  /** For when the connection may have died without saying so, as it does when the network changes. */
  reconnect(): void {
    if (this.isStarted) reconnectNow(this.server.firebase).catch(logUnexpected);
  }

  /**
   * For a change that the server is known to have made. While it stays overdue, this reconnects and
   * calls `onOverdue`, each time after a longer wait. A new call starts the wait again.
   */
  expectChanges(
    areOverdue: () => boolean,
    onOverdue: () => void,
    waitMs = FIRST_WAIT_FOR_CHANGES_MS,
  ): void {
    clearTimeout(this.changesTimer);
    this.changesTimer = setTimeout(() => {
      if (!areOverdue()) return;
      if (!this.isCutOff) {
        this.reconnect();
        onOverdue();
      }
      this.expectChanges(areOverdue, onOverdue, Math.min(2 * waitMs, LONGEST_WAIT_FOR_CHANGES_MS));
    }, waitMs);
  }

  stop(): void {
    this.isStarted = false;
    stopAll([...this.stops, this.probe.stop])();
    clearTimeout(this.offlineTimer);
    clearTimeout(this.changesTimer);
  }

  private report(status: ConnectionStatus): void {
    if (this.store.getState().status !== status) this.store.setState({ status });
    this.probe.wake();
  }
}
