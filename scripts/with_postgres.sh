#!/usr/bin/env bash
# Runs a command with TEST_POSTGRES_URL set. Unless it already is, that is a throwaway PostgreSQL on a Unix socket.
set -euo pipefail
[ -z "${TEST_POSTGRES_URL:-}" ] || exec "$@"

# Debian keeps the server's programs off the PATH.
for programs in /usr/lib/postgresql/*/bin; do PATH="$programs:$PATH"; done

folder=$(mktemp -d)
as_owner=()
if [ "$(id -u)" = 0 ]; then
  # PostgreSQL refuses to run as root.
  chown postgres "$folder"
  as_owner=(setpriv --reuid postgres --regid postgres --init-groups)
fi
run() { (cd "$folder" && ${as_owner[@]+"${as_owner[@]}"} "$@" >/dev/null); }

trap 'run pg_ctl --pgdata data --mode immediate stop; rm -rf "$folder"' EXIT
run initdb --pgdata data --username peaks --auth trust --encoding UTF8 --no-locale
run pg_ctl --pgdata data --log log --wait --options "-c listen_addresses='' -k $folder" start

TEST_POSTGRES_URL="postgres://peaks@localhost/postgres?host=$folder" "$@"
