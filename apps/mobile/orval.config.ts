import { defineConfig } from 'orval';

const input = '../../services/api/openapi.json';

export default defineConfig({
  client: {
    input,
    output: {
      client: 'axios-functions',
      mode: 'tags',
      target: 'src/api/generated/api.ts',
      clean: true,
      override: { header: false, mutator: { path: 'src/api/http-client.ts', name: 'sendRequest' } },
    },
  },
  // Forms import the limits of request bodies (lengths, counts, ranges) from these files.
  limits: {
    input,
    output: {
      client: 'zod',
      mode: 'tags',
      target: 'src/api/generated/limits/api.ts',
      override: {
        header: false,
        zod: { generate: { body: true, param: false, query: false, header: false, response: false } },
      },
    },
  },
});
