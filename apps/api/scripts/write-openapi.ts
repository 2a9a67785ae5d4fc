import { writeFile } from "node:fs/promises";
import { createOpenApiDocument } from "../src/http/openapi";
import { routes } from "../src/routes";

await writeFile("openapi.json", `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
