import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { type ChatLine, type SupportMessage, supportMessageSchema } from "@/domain/support/support";
import type { Stop } from "@/services/listen";
import { sendMessage, watchLatestMessages } from "@/services/support.service";

import { fileFormat } from "./file-format";
import { supportFolder, unsentMessagesFolder } from "./folders";
import { logUnexpected } from "./log";
import type { SyncServices } from "./sync-services";

const messageFile = fileFormat(1, supportMessageSchema);
const draftFile = fileFormat(1, z.string());

interface ChatState {
  /** Newest first. Null until the server has answered. */
  stored: readonly SupportMessage[] | null;
  /** Written on this device, and not yet seen to come back from the server. */
  outgoing: readonly ChatLine[];
  /** What was left in the message box last time. Null until the disk has answered. */
  draft: string | null;
}

/** One thread as one person has it open. A message waits on disk until the server has it. */
export class SupportChat {
  readonly store = createStore<ChatState>(() => ({ stored: null, outgoing: [], draft: null }));
  private readonly unsentFolder: string;
  private readonly draftPath: string;

  constructor(
    private readonly services: SyncServices,
    private readonly authorId: string,
    private readonly threadId: string,
  ) {
    this.unsentFolder = unsentMessagesFolder(authorId, threadId);
    this.draftPath = `${supportFolder(authorId)}/${threadId}/draft.json`;
  }

  async load(): Promise<void> {
    const { files } = this.services;
    this.store.setState({ draft: (await draftFile.read(files, this.draftPath)) ?? "" });
    for (const name of await files.list(this.unsentFolder)) {
      const message = await messageFile.read(files, `${this.unsentFolder}/${name}`);
      if (message) this.show(message, "failed");
    }
  }

  watch(count: number): Stop {
    return watchLatestMessages(this.services.firebase, this.threadId, count, (stored) => {
      this.store.setState({ stored });
      this.forgetArrived();
    });
  }

  /** Resolves once the message is on disk, without waiting for the network. */
  async send(text: string): Promise<void> {
    const { files, newId, now } = this.services;
    const message = { id: newId(), authorId: this.authorId, text, createdAt: now() };
    await messageFile.write(files, this.pathOf(message), message);
    this.keepDraft("");
    void this.deliver(message);
  }

  async deliver(message: SupportMessage): Promise<void> {
    this.show(message, "sending");
    try {
      await sendMessage(this.services.firebase, this.threadId, message);
      this.show(message, "sent");
      this.removeFile(message);
    } catch (error) {
      logUnexpected(error);
      this.show(message, "failed");
    }
  }

  forget(message: SupportMessage): void {
    this.store.setState({ outgoing: this.outgoingBut(message) });
    this.removeFile(message);
  }

  keepDraft(text: string): void {
    const { files } = this.services;
    const saving = text
      ? draftFile.write(files, this.draftPath, text)
      : files.remove(this.draftPath);
    saving.catch(logUnexpected);
  }

  private show(message: SupportMessage, delivery: ChatLine["delivery"]): void {
    this.store.setState({ outgoing: [...this.outgoingBut(message), { ...message, delivery }] });
    this.forgetArrived();
  }

  /** The server can have a message whose sending seemed to fail, when only the reply was lost. */
  private forgetArrived(): void {
    const { stored, outgoing } = this.store.getState();
    for (const line of outgoing) {
      if (stored?.some(({ id }) => id === line.id)) this.forget(line);
    }
  }

  private outgoingBut(message: SupportMessage): ChatLine[] {
    return this.store.getState().outgoing.filter(({ id }) => id !== message.id);
  }

  private removeFile(message: SupportMessage): void {
    this.services.files.remove(this.pathOf(message)).catch(logUnexpected);
  }

  private pathOf({ id }: SupportMessage): string {
    return `${this.unsentFolder}/${id}.json`;
  }
}
