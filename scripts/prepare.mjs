// npm runs this before it packs the project or installs it from git, which both need the built app. It also
// runs it after installing the checkout's own dependencies, which does not.
import { execSync } from 'node:child_process';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isOwnInstall = ['ci', 'install'].includes(command) && project === process.cwd();

if (!isOwnInstall) execSync('npm run -s --prefix . --global=false build', { stdio: 'inherit' });
