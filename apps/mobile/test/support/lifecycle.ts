import { clearInterval, clearTimeout, setInterval, setTimeout } from "node:timers";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { clearOfflineCache } from "@/api/offlineCache";
import { useSessionStore } from "@/features/auth/session";
import { useNetworkStore } from "@/services/network";
import { clearFault, startServer } from "./server";
import { storedTokens } from "./services";

// Importing this module gives a test file a server of its own, and resets the app between tests.

configure({ asyncUtilTimeout: 10_000 });

// The offline cache's throttle timer would otherwise keep a finished worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => Number(setTimeout(callback, delay).unref()),
  clearTimeout: (id) => clearTimeout(Number(id)),
  setInterval: (callback, delay) => Number(setInterval(callback, delay).unref()),
  clearInterval: (id) => clearInterval(Number(id)),
});

let stopServer: () => Promise<void>;

beforeAll(async () => {
  stopServer = await startServer();
});

beforeEach(async () => {
  // A real server answers at any moment, so the updates that follow cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await clearFault();
  await clearOfflineCache();
  storedTokens.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
  useNetworkStore.setState(useNetworkStore.getInitialState());
});

afterAll(() => stopServer());
