import { defineConfig } from 'orval';

export default defineConfig({
  lullaleaf: {
    input: 'server/openapi.yaml',
    output: {
      target: 'src/core/api/generated.ts',
      client: 'axios-functions',
      headers: true,
      prettier: true,
      override: { mutator: { path: 'src/core/api/client.ts', name: 'sendRequest' } },
    },
  },
});
