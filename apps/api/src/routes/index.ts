import type { Route } from "../http/route";
import { accountRoutes } from "./account";
import { authRoutes } from "./auth";
import { competitionRoutes } from "./competitions";
import { exportRoutes } from "./exports";
import { healthRoutes } from "./health";
import { invitationRoutes } from "./invitations";
import { matchRoutes } from "./matches";
import { playerRoutes } from "./players";
import { ratingRoutes } from "./ratings";

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...competitionRoutes,
  ...playerRoutes,
  ...invitationRoutes,
  ...matchRoutes,
  ...ratingRoutes,
  ...exportRoutes,
];
