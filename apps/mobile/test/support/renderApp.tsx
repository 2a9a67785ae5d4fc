import { renderRouter, screen, waitFor } from "expo-router/testing-library";
import type { ReactElement, ReactNode } from "react";
import { queryClient } from "@/api/queryClient";
import { useSessionStore } from "@/features/auth/session";
import { writeSession } from "@/features/auth/sessionStorage";
import { ServicesContext } from "@/services/context";
import type { Services } from "@/services/types";
import type { TestUser } from "./factories";
import "./lifecycle";
import { createTestServices } from "./services";

export type RenderedApp = {
  getPathname: () => string;
};

/** Starts the app at `url`, signed in as `user` or with whatever session is stored. */
export async function renderApp(
  user: TestUser | null,
  url = "/",
  serviceOverrides: Partial<Services> = {},
): Promise<RenderedApp> {
  const services = { ...createTestServices(), ...serviceOverrides };
  if (user) await writeSession(services.tokenStorage, user.session);

  function ServicesProvider({ children }: { children: ReactNode }): ReactElement {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  const app = renderRouter("src/app", { initialUrl: url, wrapper: ServicesProvider });
  // renderRouter turns fake timers on, under which waitFor would not wait for the server.
  jest.useRealTimers();
  await waitFor(() => expect(useSessionStore.getState().isLoaded).toBe(true));
  return app;
}

/** Simulates a cold start: memory is lost, while the stored session and the offline cache stay. */
export async function restartApp(url = "/", user: TestUser | null = null): Promise<RenderedApp> {
  screen.unmount();
  queryClient.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
  return renderApp(user, url);
}
