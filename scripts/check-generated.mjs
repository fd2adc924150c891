// Fails when the code generated from server/openapi.yaml is out of date, and regenerates it.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'src/core/api/generated.ts',
  'server/internal/httpapi/contract/contract.gen.go',
];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run --silent generate', { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);

if (stalePaths.length > 0) {
  console.error(`Out of date, and now regenerated: ${stalePaths.join(', ')}`);
  process.exit(1);
}
