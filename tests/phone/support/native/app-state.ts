import { AppState, type AppStateStatus } from "react-native";

import { phoneEvents, phoneState } from "./phone-state";

const state = phoneState(() => ({ status: "active" }));
const changes = phoneEvents<AppStateStatus>();

Object.defineProperty(AppState, "currentState", { get: () => state.status });
Object.assign(AppState, { addEventListener: changes.addListener });

export function setAppState(status: AppStateStatus) {
  state.status = status;
  changes.emit(status);
}
