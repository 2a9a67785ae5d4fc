import { z } from "zod";
import { cancelDeletion, requestDeletion } from "../accounts/deletion";
import { updateProfile } from "../accounts/users";
import { SIGNED_IN } from "../http/access";
import { defineRoute, type Route } from "../http/route";
import { displayNameSchema, usernameSchema, userSchema } from "./schemas/accounts";

export const accountRoutes: Route[] = [
  defineRoute({
    operationId: "getMe",
    summary: "Get the signed-in account",
    method: "get",
    path: "/v1/me",
    access: SIGNED_IN,
    response: userSchema,
    handleRequest: ({ caller }) => Promise.resolve(caller.user),
  }),
  defineRoute({
    operationId: "updateMe",
    summary: "Change the display name or the username",
    method: "patch",
    path: "/v1/me",
    access: SIGNED_IN,
    body: z.object({ displayName: displayNameSchema, username: usernameSchema }).partial(),
    response: userSchema,
    handleRequest: ({ context, caller, body }) =>
      updateProfile(context.database, caller.user, body),
  }),
  defineRoute({
    operationId: "requestDeletion",
    summary: "End all sessions, and delete the account after 14 days",
    method: "post",
    path: "/v1/me/deletion-request",
    access: SIGNED_IN,
    handleRequest: ({ context, caller }) => requestDeletion(context, caller.user),
  }),
  defineRoute({
    operationId: "cancelDeletion",
    summary: "Cancel a deletion request",
    method: "delete",
    path: "/v1/me/deletion-request",
    access: SIGNED_IN,
    response: userSchema,
    handleRequest: ({ context, caller }) => cancelDeletion(context.database, caller.user),
  }),
];
