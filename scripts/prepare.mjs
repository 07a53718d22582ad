// npm runs this before it packs the project or installs it from git, which both need the built app. It also
// runs it after installing the checkout's own dependencies, which does not.
import { execSync } from 'node:child_process';

const { npm_command: command, npm_config_global: isGlobal, npm_config_local_prefix: project } = process.env;

if (command === 'pack') {
  execSync('npm run -s build', { stdio: 'inherit' });
} else if (isGlobal && process.cwd().includes('git-clone')) {
  // It would link its temporary clone into place, and then delete it.
  console.error('npm cannot install a built package globally from git. Leave out -g, or use npm pack.');
  process.exitCode = 1;
} else if (project !== process.cwd()) {
  execSync('tsx scripts/build-web.ts', { stdio: 'inherit' });
}
