#!/bin/sh
# Loads a directory that backup.sh wrote into the empty database at DATABASE_URL and the empty
# DATA_DIR. It overwrites nothing. The server must be stopped.
set -eu
umask 077

backup_directory=${1:?usage: restore.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?}" "${DATA_DIR:?}"
mkdir -p "$DATA_DIR"
if [ -n "$(find "$DATA_DIR/" -name lost+found -prune -o -type f -print -quit)" ]; then
  echo "DATA_DIR \"$DATA_DIR\" is not empty" >&2
  exit 1
fi
# libpq refuses the server's pool_* parameters.
libpq_url=$(printf %s "$DATABASE_URL" | sed -E 's/pool_[a-z_]+=[^&]*&?//g; s/[?&]$//')

# The transaction fails, and changes nothing, when a table already exists.
pg_restore --single-transaction --no-owner --no-privileges --dbname="$libpq_url" \
  "$backup_directory/database.dump"
cp --recursive --preserve=timestamps "$backup_directory/data/." "$DATA_DIR"
sync --file-system "$DATA_DIR"
vacuumdb --analyze-only --quiet --dbname="$libpq_url"
