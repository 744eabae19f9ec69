import type { Owner } from "@/domain/photos/photo-keys";
import {
  type ClockMeasurement,
  type ClockReading,
  errorsBetween,
  measurementAfter,
  measurementSchema,
  ranSteadily,
  type RoundTrip,
} from "@/domain/queue/clock-error";
import type { QueueItem, SaveMoment } from "@/domain/queue/queue-item";
import { callOperation } from "@/services/api.service";
import type { OpenCounts } from "@/sync/counts/open-counts";
import { fileFormat } from "@/sync/file-format";
import { clockPath } from "@/sync/folders";
import { logUnexpected } from "@/sync/log";
import type { Queue } from "@/sync/outbox/queue";
import type { SyncServices } from "@/sync/sync-services";

/** On a signal that is always slow, work must still go out. */
const MOST_TRIPS = 3;

const measurementFile = fileFormat(1, measurementSchema);

function readingOf({ capturedAt, clock: { runId, uptimeMs } }: QueueItem): ClockReading {
  return { time: capturedAt, runId, uptimeMs };
}

/**
 * Splits items into lists that are each in the order in which the work was done. A count's lines are
 * a list of their own: they may be older than Saves ahead of them, which would look like a clock set back.
 */
function inOrderOfDoing(items: readonly QueueItem[]): QueueItem[][] {
  const countIdOf = (item: QueueItem): string | undefined =>
    item.type === "record" ? item.countLine?.countId : undefined;
  const countIds = new Set(items.map(countIdOf));
  return [...countIds].map((id) => items.filter((item) => countIdOf(item) === id));
}

/** Knows how wrong this device's clock is, and was. The arithmetic is in domain/queue/clock-error.ts. */
export class Clock {
  private readonly runId: string;
  private readonly path: string;
  private measurement: ClockMeasurement | null = null;
  private isClosed = false;

  constructor(
    private readonly services: SyncServices,
    owner: Owner,
    private readonly queue: Queue,
    private readonly openCounts: OpenCounts,
  ) {
    this.runId = services.newId();
    this.path = clockPath(owner);
  }

  async load(): Promise<void> {
    this.measurement = await measurementFile.read(this.services.files, this.path);
  }

  /** The moment of a Save that is made now. */
  momentOfSave(): SaveMoment {
    const { time, runId, uptimeMs } = this.read();
    const sequence = (this.queue.items.at(-1)?.sequence ?? 0) + 1;
    const watched = this.watchedMeasurement();
    const errorMs = watched && !watched.isRough ? watched.errorMs : null;
    return { sequence, capturedAt: time, clock: { runId, uptimeMs, errorMs } };
  }

  /** Null unless the clock has been watched ever since it was last measured. */
  serverTime(): number | null {
    const watched = this.watchedMeasurement();
    return watched && this.services.now() + watched.errorMs;
  }

  /** Measures the clock against the server's, and gives its error to each item and tick that lacks one. */
  async measure(): Promise<void> {
    const before = this.measurement;
    const after = await this.takeMeasurement(before);
    if (this.isClosed) return;
    this.measurement = after;
    const errorsAt = (readings: readonly ClockReading[]): number[] =>
      errorsBetween(before, readings, after);
    await this.openCounts.setClockErrors(errorsAt);

    await this.queue.refresh();
    const untimed = this.queue.items.filter(({ clock }) => clock.errorMs === null);
    const errorById = new Map<string, number | undefined>();
    for (const items of inOrderOfDoing(untimed)) {
      const errors = errorsAt(items.map(readingOf));
      items.forEach(({ id }, index) => errorById.set(id, errors[index]));
    }
    await this.queue.advance([...errorById.keys()], (item) => ({
      ...item,
      clock: { ...item.clock, errorMs: errorById.get(item.id) ?? null },
    }));
    await measurementFile.write(this.services.files, this.path, after).catch(logUnexpected);
  }

  /** A measurement that is under way then writes nothing. */
  close(): void {
    this.isClosed = true;
  }

  /** The last measurement, unless the clock may have been changed since. */
  private watchedMeasurement(): ClockMeasurement | null {
    const { measurement } = this;
    return measurement && ranSteadily(measurement, this.read()) ? measurement : null;
  }

  /** After a break it asks again while the trips are slow. If all are, each Save adds one more. */
  private async takeMeasurement(before: ClockMeasurement | null): Promise<ClockMeasurement> {
    const trips: RoundTrip[] = [];
    while (true) {
      const trip = await this.askServer();
      const after = measurementAfter(before, trip, trips);
      trips.push(trip);
      const hadBreak = !before || !ranSteadily(before, after);
      if (!after.isRough || !hadBreak || trips.length === MOST_TRIPS || this.isClosed) return after;
    }
  }

  private read(): ClockReading {
    return { time: this.services.now(), runId: this.runId, uptimeMs: this.services.uptimeMs() };
  }

  private async askServer(): Promise<RoundTrip> {
    const asked = this.read();
    const { serverTime } = await callOperation(this.services.firebase, null, "readClock", {});
    return { asked, serverTime, answered: this.read() };
  }
}
