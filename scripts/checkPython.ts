import { spawnSync } from 'node:child_process';

const { error, status } = spawnSync(
  'poetry',
  ['-C', 'server', 'run', 'python', '-c', 'import fastapi, komshu'],
  { stdio: 'ignore' },
);

if (error) {
  console.error('Poetry is not installed: run `pipx install poetry`.');
  process.exit(1);
}
if (status !== 0) {
  console.error("The server's Python packages are missing: run `poetry -C server install`.");
  process.exit(1);
}
