import { AppState, type AppStateStatus } from "react-native";

import { phoneEvents } from "./phone-state";

const changes = phoneEvents<AppStateStatus>();

Object.assign(AppState, { currentState: "active", addEventListener: changes.addListener });

export function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  changes.emit(status);
}
