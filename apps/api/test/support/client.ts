import supertest from "supertest";
import type { ErrorBody } from "../../src/errors";
import type { Competition, Invitation, List, Session, User } from "./types";

export type Method = "get" | "post" | "patch" | "delete";

/** A response with a status of 400 or above. */
export class ResponseError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`Response has status ${status}: ${JSON.stringify(body)}`);
  }
}

/** Calls the API at `serverUrl`, in the session of `token` if one is given. */
export class Client {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** Resolves with the response, whatever its status. */
  createRequest(method: Method, path: string): supertest.Test {
    const request = supertest(this.serverUrl)[method](path);
    return this.token ? request.auth(this.token, { type: "bearer" }) : request;
  }

  /** Resolves with the body, or rejects with a ResponseError. */
  async sendRequest<Body>(method: Method, path: string, body?: object): Promise<Body> {
    const response = await this.createRequest(method, path).send(body);
    if (!response.ok) throw new ResponseError(response.status, response.body as ErrorBody);
    return response.body as Body;
  }

  async listItems<Item>(path: string): Promise<Item[]> {
    return (await this.sendRequest<List<Item>>("get", path)).items;
  }

  signUp(body: object): Promise<Session> {
    return this.sendRequest("post", "/v1/auth/sign-up", body);
  }

  signIn(email: string, password: string): Promise<Session> {
    return this.sendRequest("post", "/v1/auth/sign-in", { email, password });
  }

  requestPasswordReset(email: string): Promise<unknown> {
    return this.sendRequest("post", "/v1/auth/password-reset", { email });
  }

  confirmPasswordReset(email: string, code: string, password: string): Promise<Session> {
    return this.sendRequest("post", "/v1/auth/password-reset/confirm", { email, code, password });
  }

  getMe(): Promise<User> {
    return this.sendRequest("get", "/v1/me");
  }

  requestDeletion(): Promise<unknown> {
    return this.sendRequest("post", "/v1/me/deletion-request");
  }

  listCompetitions(): Promise<Competition[]> {
    return this.listItems("/v1/competitions");
  }

  listInvitations(): Promise<Invitation[]> {
    return this.listItems("/v1/invitations");
  }

  closeInvitation(id: string, action: "accept" | "decline" | "revoke"): Promise<Invitation> {
    return this.sendRequest("post", `/v1/invitations/${id}/${action}`);
  }
}
