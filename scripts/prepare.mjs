// npm runs this before it packs the project or installs it from git, which both need the built app. It also
// runs it after installing the checkout's own dependencies, which does not.
import { execSync } from 'node:child_process';
import { lstatSync, mkdirSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const { env } = process;
const isOwnInstall = ['ci', 'install'].includes(env.npm_command) && env.npm_config_local_prefix === process.cwd();

if (!isOwnInstall) {
  execSync('npm run -s --prefix . --global=false build', { stdio: 'inherit' });
} else if (env.npm_config_global && process.cwd().includes('git-clone')) {
  // A global install from git first links its temporary clone into place. The package would be unpacked
  // through that link, and deleted with the clone.
  const place = join(execSync('npm root --global', { encoding: 'utf8' }).trim(), env.npm_package_name);
  if (lstatSync(place, { throwIfNoEntry: false })?.isSymbolicLink()) {
    unlinkSync(place);
    mkdirSync(place);
  }
}
