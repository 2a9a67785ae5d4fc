import { setTimeout as sleep } from "node:timers/promises";
import express, { type Response, type Router } from "express";
import { z } from "zod";

const faultSchema = z.object({
  kind: z.enum(["delay", "timeout", "unreachable", "invalid", "401", "409", "500"]),
  /** Limit the fault to one method, and to paths that match a regular expression. */
  method: z.string().optional(),
  path: z.string().default(""),
  delayMs: z.number().default(1000),
  /** Serve the request first, and fail only its response. Applies to JSON responses only. */
  afterHandling: z.boolean().default(false),
});

type Fault = z.infer<typeof faultSchema>;

const ERROR_BODIES = {
  401: { code: "session_invalid", message: "Your session has ended. Sign in again." },
  409: { code: "ratings_updating", message: "Ratings are updating, try again in a moment" },
  500: { code: "internal_error", message: "Something went wrong on our side" },
};

/** PUT /dev/fault makes matching requests fail, until DELETE /dev/fault. */
export function createFaultSwitch(): Router {
  let currentFault: Fault | undefined;
  return express
    .Router()
    .put("/dev/fault", express.json(), (request, response) => {
      currentFault = faultSchema.parse(request.body);
      response.sendStatus(204);
    })
    .delete("/dev/fault", (_request, response) => {
      currentFault = undefined;
      response.sendStatus(204);
    })
    .use(async (request, response, next) => {
      const fault = currentFault;
      const isAffected =
        fault &&
        (fault.method ?? request.method) === request.method &&
        new RegExp(fault.path).test(request.path);
      if (!isAffected) return next();

      if (fault.kind === "delay") {
        await sleep(fault.delayMs);
        next();
      } else if (fault.afterHandling) {
        response.json = () => sendFault(response, fault.kind);
        next();
      } else {
        sendFault(response, fault.kind);
      }
    });
}

function sendFault(response: Response, kind: Fault["kind"]): Response {
  if (kind === "timeout" || kind === "delay") return response;
  if (kind === "unreachable") return response.destroy();
  const [status, body] =
    kind === "invalid"
      ? [200, { unexpected: true }]
      : [Number(kind), { ...ERROR_BODIES[kind], detail: "Forced by the fault switch" }];
  return response.status(status).type("json").send(JSON.stringify(body));
}
