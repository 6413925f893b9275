// Installs the dependencies, unless they are already newer than the files that list them.
const { execSync } = require('node:child_process');
const { existsSync, statSync } = require('node:fs');

const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? -1;

// A packed archive has no lockfile.
const locked = existsSync('package-lock.json');

if (changedAt('node_modules/.package-lock.json') < changedAt(locked ? 'package-lock.json' : 'package.json')) {
  execSync(`npm ${locked ? 'ci' : 'install'} --include=dev`, { stdio: 'inherit' });
}
