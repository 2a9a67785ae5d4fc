import { ADMIN, SIGNED_IN } from "../http/access";
import { defineRoute, type Route } from "../http/route";
import { listCompetitionInvitations, listReceivedInvitations } from "../invitations/queries";
import { acceptInvitation, declineInvitation, revokeInvitation } from "../invitations/responses";
import { inviteUser } from "../invitations/sending";
import { COMPETITION_PATH, INVITATION_PATH } from "./paths";
import { toWholeList } from "./schemas/common";
import {
  invitationInputSchema,
  invitationListSchema,
  invitationSchema,
} from "./schemas/invitations";

export const invitationRoutes: Route[] = [
  defineRoute({
    operationId: "listCompetitionInvitations",
    summary: "List a competition's pending invitations",
    method: "get",
    path: `${COMPETITION_PATH}/invitations`,
    access: ADMIN,
    response: invitationListSchema,
    handleRequest: ({ context, caller }) =>
      listCompetitionInvitations(context.database, caller.competitionId).then(toWholeList),
  }),
  defineRoute({
    operationId: "inviteUser",
    summary: "Invite an existing account, optionally onto an unlinked player",
    method: "post",
    path: `${COMPETITION_PATH}/invitations`,
    access: ADMIN,
    body: invitationInputSchema,
    status: 201,
    response: invitationSchema,
    handleRequest: ({ context, caller, body }) => inviteUser(context, caller, body),
  }),
  defineRoute({
    operationId: "listInvitations",
    summary: "List the caller's pending invitations",
    method: "get",
    path: "/v1/invitations",
    access: SIGNED_IN,
    response: invitationListSchema,
    handleRequest: ({ context, caller }) =>
      listReceivedInvitations(context.database, caller.user.id).then(toWholeList),
  }),
  defineRoute({
    operationId: "acceptInvitation",
    summary: "Accept an invitation to the caller",
    method: "post",
    path: `${INVITATION_PATH}/accept`,
    access: SIGNED_IN,
    response: invitationSchema,
    handleRequest: ({ context, caller, getPathId }) =>
      acceptInvitation(context.database, caller.user, getPathId("invitationId")),
  }),
  defineRoute({
    operationId: "declineInvitation",
    summary: "Decline an invitation to the caller",
    method: "post",
    path: `${INVITATION_PATH}/decline`,
    access: SIGNED_IN,
    response: invitationSchema,
    handleRequest: ({ context, caller, getPathId }) =>
      declineInvitation(context.database, caller.user, getPathId("invitationId")),
  }),
  defineRoute({
    operationId: "revokeInvitation",
    summary: "Revoke an invitation to a competition of which the caller is an admin",
    method: "post",
    path: `${INVITATION_PATH}/revoke`,
    access: SIGNED_IN,
    response: invitationSchema,
    handleRequest: ({ context, caller, getPathId }) =>
      revokeInvitation(context.database, caller.user, getPathId("invitationId")),
  }),
];
