import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.json',
  output: {
    path: 'src/api/generated',
    clean: false,
    entryFile: false,
    // The path that the other libraries import, so that Metro bundles zod once.
    module: { resolve: (path) => (path === 'zod' ? 'zod/v4' : undefined) },
  },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    { name: 'zod', dates: { offset: true }, requests: false },
    { name: '@hey-api/sdk', validator: { response: 'zod' }, client: false },
  ],
});
