# Usage: harness.sh LEARNER_FILE CHECK_FILE...
learner_file=$1
shift

run_checks() {
  # Job control gives each check a process group, so that its background processes end with it.
  set -m
  for check_file in "$@"; do
    check_directory=$(mktemp -d)
    install -m 755 "$learner_file" "$check_directory"
    printf '\034'
    (cd "$check_directory" && exec bash "$check_file") &
    wait $!
    kill -KILL -- "-$!" 2>/dev/null
    printf '\035'
  done
}

# The sandbox's own streams are sockets, which a script could not open as /dev/stdout or /dev/stderr.
{ run_checks "$@" 2>&1 >&3 3>&- | cat >&2; } 3>&1 | cat
