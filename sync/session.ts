import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { type User, userSchema } from "@/domain/account/user";
import { isUnsent } from "@/domain/queue/queue-item";
import { signOutOfFirebase, watchSignIn, watchUser } from "@/services/auth.service";
import type { Stop } from "@/services/listen";

import { fileFormat } from "./file-format";
import { removeMirrorsExcept, userFolder } from "./folders";
import { logUnexpected } from "./log";
import type { SyncServices } from "./sync-services";
import { Workspace } from "./workspace";

const LAST_USER_PATH = "last-user.json";
const lastUserFile = fileFormat(1, userSchema);

export type SessionState =
  | { status: "starting" }
  | { status: "signedOut" }
  /** Signed in, and the server has not yet said who this is. */
  | { status: "connecting"; userId: string }
  | { status: "noCompany"; user: User }
  | { status: "inCompany"; user: User; workspace: Workspace }
  /** The device's storage could not be read. */
  | { status: "failed"; error: unknown };

/** Who is using the app, and the workspace that goes with that. */
export class Session {
  readonly store = createStore<SessionState>(() => ({ status: "starting" }));
  private readonly inTurn = pLimit(1);
  private signedInUserId: string | null = null;
  private stopWatchingSignIn: Stop | undefined;
  private stopWatchingUser: Stop | undefined;
  /** Resolves once Firebase has said who is signed in, if anyone. */
  private whenSignInIsKnown = Promise.resolve();

  constructor(readonly services: SyncServices) {}

  get workspace(): Workspace | null {
    const state = this.store.getState();
    return state.status === "inCompany" ? state.workspace : null;
  }

  /** Opens as the last user without waiting for Firebase, which can take a minute on a bad link. */
  start(): void {
    this.change(async () => {
      const lastUser = await lastUserFile.read(this.services.files, LAST_USER_PATH);
      if (lastUser) await this.enter(lastUser);
    });
    this.whenSignInIsKnown = new Promise((resolve) => {
      this.stopWatchingSignIn = watchSignIn(this.services.firebase, (userId) => {
        this.follow(userId);
        resolve();
      });
    });
  }

  /** Sends all that can be sent now, and resolves with how many items are still unsent. */
  async sendAll(): Promise<number> {
    await this.whenSignInIsKnown;
    const workspace = await this.inTurn(() => this.workspace);
    if (!workspace) return 0;
    await workspace.sendAll();
    const { items, uploaded, unreadable } = workspace.outbox.store.getState();
    return items.filter((item) => isUnsent(item, uploaded)).length + unreadable.length;
  }

  stop(): Promise<void> {
    this.stopWatchingSignIn?.();
    this.stopWatchingUser?.();
    this.setSignedInUser(null);
    return this.inTurn(async () => {
      const { workspace } = this;
      this.store.setState({ status: "starting" }, true);
      await workspace?.close();
    });
  }

  /** Unsent work stays on the phone, and goes out when the same user signs in again. */
  async signOut(): Promise<void> {
    // First, so that a crash in between can't open this user's data for whoever comes next.
    await this.services.files.remove(LAST_USER_PATH).catch(logUnexpected);
    await signOutOfFirebase(this.services.firebase);
  }

  /** For a deleted account: signs out and removes its unsent work too. */
  async erase(userId: string): Promise<void> {
    await this.signOut();
    await this.inTurn(async () => {
      await this.leave({ status: "signedOut" });
      await this.services.files.removeFolder(userFolder(userId));
    });
  }

  /** Does not wait its turn, because every request from now on carries the new user's name. */
  private setSignedInUser(userId: string | null): void {
    this.signedInUserId = userId;
    if (this.workspace?.owner.userId !== userId) this.workspace?.disconnect();
  }

  private connectIfSignedIn(): void {
    if (this.workspace?.owner.userId === this.signedInUserId) this.workspace.connect();
  }

  private follow(userId: string | null): void {
    this.stopWatchingUser?.();
    this.setSignedInUser(userId);
    this.change(async () => {
      const state = this.store.getState();
      if ("user" in state && state.user.id === userId) return this.connectIfSignedIn();
      await this.services.files.remove(LAST_USER_PATH);
      await this.leave(userId ? { status: "connecting", userId } : { status: "signedOut" });
    });
    if (!userId) return;

    this.stopWatchingUser = watchUser(this.services.firebase, userId, (user) => {
      // The account was deleted, perhaps on another device.
      if (!user) return void this.erase(userId).catch(logUnexpected);
      this.change(async () => {
        if (this.signedInUserId === userId) await this.confirm(user);
      });
    });
  }

  private async confirm(user: User): Promise<void> {
    await lastUserFile.write(this.services.files, LAST_USER_PATH, user).catch(logUnexpected);
    await this.enter(user);
    this.connectIfSignedIn();
  }

  private async enter(user: User): Promise<void> {
    const { id: userId, companyId } = user;
    if (companyId === null) return this.leave({ status: "noCompany", user });

    if (this.workspace && this.workspace.owner.companyId !== companyId) {
      await this.leave({ status: "connecting", userId });
    }
    const workspace =
      this.workspace ?? (await Workspace.open(this.services, { userId, companyId }));
    this.store.setState({ status: "inCompany", user, workspace }, true);
    await removeMirrorsExcept(this.services.files, workspace.owner).catch(logUnexpected);
  }

  /** Someone who signs out or is removed leaves no copy of the company's data behind. */
  private async leave(next: SessionState): Promise<void> {
    const { workspace } = this;
    this.store.setState(next, true);
    await workspace?.close();
    await removeMirrorsExcept(this.services.files, null).catch(logUnexpected);
    await this.services.removeSharedFiles?.().catch(logUnexpected);
  }

  private change(task: () => Promise<void>): void {
    this.inTurn(task).catch((error: unknown) => {
      void this.workspace?.close();
      this.store.setState({ status: "failed", error }, true);
    });
  }
}
