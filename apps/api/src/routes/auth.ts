import { z } from "zod";
import { signInWithGoogle } from "../auth/google-sign-in";
import { confirmPasswordReset, requestPasswordReset } from "../auth/password-reset";
import { signIn, signUp } from "../auth/password-sign-in";
import { endSession } from "../auth/sessions";
import { createLimitedAccess, SIGNED_IN } from "../http/access";
import { defineRoute, type Route } from "../http/route";
import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  resetCodeSchema,
  sessionSchema,
  usernameSchema,
} from "./schemas/accounts";

export const authRoutes: Route[] = [
  defineRoute({
    operationId: "signUp",
    summary: "Create an account. Without a username, one is derived from the display name.",
    method: "post",
    path: "/v1/auth/sign-up",
    access: createLimitedAccess("signUpsPerAddress"),
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      displayName: displayNameSchema,
      username: usernameSchema.optional(),
    }),
    status: 201,
    response: sessionSchema,
    handleRequest: ({ context, body }) => signUp(context, body),
  }),
  defineRoute({
    operationId: "signIn",
    summary: "Sign in with e-mail and password",
    method: "post",
    path: "/v1/auth/sign-in",
    access: createLimitedAccess("signInsPerAddress"),
    body: z.object({ email: emailSchema, password: passwordSchema }),
    response: sessionSchema,
    handleRequest: ({ context, body }) => signIn(context, body),
  }),
  defineRoute({
    operationId: "signInWithGoogle",
    summary: "Sign in with a Google ID token. The error password_required asks for the password.",
    method: "post",
    path: "/v1/auth/google",
    access: createLimitedAccess("signInsPerAddress"),
    body: z.object({ idToken: z.string(), password: passwordSchema.optional() }),
    response: sessionSchema,
    handleRequest: ({ context, body }) => signInWithGoogle(context, body),
  }),
  defineRoute({
    operationId: "signOut",
    summary: "End this session",
    method: "post",
    path: "/v1/auth/sign-out",
    access: SIGNED_IN,
    handleRequest: ({ context, caller }) => endSession(context.database, caller),
  }),
  defineRoute({
    operationId: "requestPasswordReset",
    summary: "Mail a reset code. The response is the same whether or not the account exists.",
    method: "post",
    path: "/v1/auth/password-reset",
    access: createLimitedAccess("resetsPerAddress"),
    body: z.object({ email: emailSchema }),
    handleRequest: ({ context, body }) => requestPasswordReset(context, body.email),
  }),
  defineRoute({
    operationId: "confirmPasswordReset",
    summary: "Set a new password, end all other sessions and sign in",
    method: "post",
    path: "/v1/auth/password-reset/confirm",
    access: createLimitedAccess("signInsPerAddress"),
    body: z.object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema }),
    response: sessionSchema,
    handleRequest: ({ context, body }) => confirmPasswordReset(context, body),
  }),
];
