import { AppError, parseInput } from "@/domain/app-error";
import { type NewPerson, newPersonSchema } from "@/domain/holders/person";
import {
  findActiveProject,
  type NewProject,
  newProjectSchema,
  projectNameTaken,
} from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import type { CompanyView } from "@/domain/mirror/company-view";
import { findNamed } from "@/domain/named";
import {
  categoryItem,
  correctedRecordItem,
  newToolItems,
  personItem,
  projectItem,
  recordItems,
  startingHolderItem,
} from "@/domain/queue/new-items";
import { momentOf, type NewToolItem, photosOf, type QueueItem } from "@/domain/queue/queue-item";
import { dependentsOf } from "@/domain/queue/queue-rules";
import { type RecordEntry, recordEntrySchema } from "@/domain/records/records";
import { categoryNameTaken, type NewCategory, newCategorySchema } from "@/domain/tools/category";
import type { Tool } from "@/domain/tools/tool";
import { type ToolEntry, toolEntrySchema } from "@/domain/tools/tool-form";
import { loaded, type ViewStore } from "@/stores/view-store";

import { type Outbox } from "./outbox/outbox";
import { type Clock } from "./sending/clock";

/** Saves what a member does. Each save resolves once the work is on disk and on screen. */
export class FieldWork {
  constructor(
    private readonly outbox: Outbox,
    private readonly viewStore: ViewStore,
    private readonly clock: Clock,
  ) {}

  private get view(): CompanyView {
    return loaded(this.viewStore.getState());
  }

  /** Saving the same ids again adds nothing. */
  async saveRecords(given: readonly RecordEntry[]): Promise<void> {
    if (given.length > MAX_TOOLS_A_TRANSFER) {
      throw new AppError(
        "too-many",
        t("One transfer takes at most {{limit}} tools.", { limit: MAX_TOOLS_A_TRANSFER }),
      );
    }
    const entries = given.map((entry) => parseInput(recordEntrySchema, entry));
    await this.outbox.queue.add(() => recordItems(entries, this.view, this.clock.momentOfSave()));
  }

  async saveNewTool(given: ToolEntry): Promise<void> {
    const entry = parseInput(toolEntrySchema, given);
    await this.outbox.queue.add(() => {
      const { toolItem, additions } = newToolItems(
        entry,
        this.view,
        this.clock.momentOfSave(),
        entry.id,
      );
      return [...additions, toolItem];
    });
  }

  async saveNewPerson(given: NewPerson): Promise<void> {
    const person = parseInput(newPersonSchema, given);
    await this.outbox.queue.add(() => [personItem(person, this.view, this.clock.momentOfSave())]);
  }

  async saveNewProject(given: NewProject): Promise<void> {
    const project = parseInput(newProjectSchema, given);
    const namesake = findActiveProject(this.view.projects.values(), project.name);
    if (namesake && namesake.id !== project.id) throw projectNameTaken(namesake);
    await this.outbox.queue.add(() => [projectItem(project, this.view, this.clock.momentOfSave())]);
  }

  async saveNewCategory(given: NewCategory): Promise<void> {
    const category = parseInput(newCategorySchema, given);
    const namesake = findNamed(this.view.categories.values(), category.name);
    if (namesake && namesake.id !== category.id) throw categoryNameTaken(namesake);
    await this.outbox.queue.add(() => [
      categoryItem(category, this.view, this.clock.momentOfSave()),
    ]);
  }

  async correctRecord(itemId: string, given: RecordEntry): Promise<void> {
    const entry = parseInput(recordEntrySchema, given);
    await this.correct(itemId, (item) =>
      item.type === "record" ? correctedRecordItem(item, entry, this.view) : item,
    );
  }

  /** `formId` is that of the form which made the correction. */
  async correctNewTool(refused: NewToolItem, given: ToolEntry, formId: string): Promise<void> {
    const entry = parseInput(toolEntrySchema, { ...given, id: refused.id });
    const { toolItem, additions } = newToolItems(entry, this.view, momentOf(refused), formId);
    await this.outbox.queue.add(() => additions);
    await this.correct(refused.id, () => toolItem);
  }

  /** For a new tool that turns out to be one that the company has. Its work keeps what was logged. */
  async moveWorkToExistingTool(refused: NewToolItem, existing: Tool): Promise<void> {
    const { queue } = this.outbox;
    const start = startingHolderItem(refused, existing, this.view);
    if (start) await queue.add(() => [start]);
    await queue.update(
      dependentsOf(refused, queue.items).map(({ id }) => id),
      (item) =>
        item.type === "record"
          ? { ...item, toolName: existing.name, record: { ...item.record, toolId: existing.id } }
          : item,
    );
    await this.outbox.discard(refused);
  }

  private async correct(itemId: string, change: (item: QueueItem) => QueueItem): Promise<void> {
    const photosBefore = this.outbox.queue.items
      .filter(({ id }) => id === itemId)
      .flatMap(photosOf);
    await this.outbox.retry([itemId], change);
    await this.outbox.releasePhotos(photosBefore);
  }
}
