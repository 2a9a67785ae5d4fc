import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "../api/openapi.json",
  output: "src/api/generated",
  parser: {
    patch: {
      // Every failure reaches the app as an ApiError, so the error bodies are not its error type.
      operations: (_method, _path, operation) => {
        for (const status of Object.keys(operation.responses ?? {})) {
          if (!status.startsWith("2")) delete operation.responses?.[status];
        }
      },
    },
  },
  plugins: [
    { name: "@hey-api/client-fetch", throwOnError: true, baseUrl: false },
    { name: "@hey-api/sdk", validator: { response: "zod" } },
    { name: "zod", requests: false },
    "@tanstack/react-query",
  ],
});
