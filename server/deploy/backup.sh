#!/bin/sh
# Writes the database at DATABASE_URL and the files in DATA_DIR to a new directory, while the
# server runs. The directory gets its name only when the backup is complete.
set -eu
umask 077

output_directory=${1:?usage: backup.sh OUTPUT_DIRECTORY}
: "${DATABASE_URL:?}" "${DATA_DIR:?}"
if [ -e "$output_directory" ]; then
  echo "OUTPUT_DIRECTORY \"$output_directory\" already exists" >&2
  exit 1
fi
partial_directory=${output_directory%/}.partial
# libpq refuses the server's pool_* parameters.
libpq_url=$(printf %s "$DATABASE_URL" | sed -E 's/pool_[a-z_]+=[^&]*&?//g; s/[?&]$//')

# A stored file never changes, so --update copies only the new ones.
copy_new_files() {
  find "$DATA_DIR/" -mindepth 1 -maxdepth 1 ! -name tmp ! -name lost+found \
    -exec cp --archive --update --target-directory="$partial_directory/data" {} +
}

mkdir "$partial_directory"
trap 'rm -rf "$partial_directory"' EXIT
mkdir "$partial_directory/data"

# The first copy keeps the files that the server deletes during the dump. The second adds those
# that arrived since: a file is written before the row that names it.
copy_new_files
pg_dump --format=custom --file="$partial_directory/database.dump" "$libpq_url"
copy_new_files

sync --file-system "$partial_directory"
mv "$partial_directory" "$output_directory"
