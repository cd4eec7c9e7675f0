#!/usr/bin/env bash
# Installs only the server's packages in a copy of the tracked files, and loads the server from it.
set -euo pipefail
cd "$(dirname "$0")/.."

copy_directory=$(mktemp -d)
trap 'rm -rf "$copy_directory"' EXIT
git ls-files -z | tar --null --files-from=- --create --file=- | tar --extract --file=- --directory="$copy_directory"
cd "$copy_directory"

npm ci --workspace server --omit=dev
if [[ -e node_modules/react-native ]]; then
	echo "The server-only install includes the app's packages." >&2
	exit 1
fi

# The server imports all its modules before it reads its settings.
output=$(env -u DATABASE_URL npm run --silent server 2>&1 || true)
if [[ $output != *"Invalid configuration"* ]]; then
	echo "$output" >&2
	exit 1
fi
