import type { Competition } from "@/api/generated/types.gen";
import { pressButton, pressControl } from "../support/actions";
import type { TestUser } from "../support/factories";
import { renderApp, type RenderedApp } from "../support/renderApp";

export function openForm(
  { owner, competition }: { owner: TestUser; competition: Competition },
  { user = owner, search = "" } = {},
): Promise<RenderedApp> {
  return renderApp(user, `/competitions/${competition.id}/enter-result${search}`);
}

export async function chooseWin(winner: string, loser: string): Promise<void> {
  await pressButton(winner);
  await pressButton(loser);
  await pressControl("radio", `${winner} won`);
}

export async function saveResult(): Promise<void> {
  await pressButton("Preview ratings");
  await pressButton(/^Confirm (result|correction)$/);
}
