import { execSync } from 'node:child_process';

export function chromiumPath(): string {
  return execSync(
    'command -v chromium || command -v chromium-browser || command -v google-chrome',
    { encoding: 'utf8' },
  ).trim();
}
