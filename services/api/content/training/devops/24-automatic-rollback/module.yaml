title: "Project: automatic rollback"
minutes: 90
skills: [Shell Scripting, Linux]
fileName: deploy.sh
hints:
  - "Save `previous=$(readlink current)` before switching with `ln -sfn \"releases/$version\" current`."
  - "A command can be the condition itself: `if bash current/health.sh; then`."
  - "After restoring the link, run the health check again to choose between the last two messages."
checks:
  - name: "Deploys a healthy release"
    code: |
      create_release() { mkdir -p "releases/$1"; echo "exit $2" > "releases/$1/health.sh"; }
      run_deploy() { bash deploy.sh "$1" 2>&1; echo "exit $?, live: $(basename "$(readlink current)")"; }
      create_release v7 0
      create_release v8 0
      create_release v9 1
      ln -s releases/v7 current
      run_deploy v8
    expected: |
      Deployed v8
      exit 0, live: v8
  - name: "Rolls back to the version that was live"
    code: |
      create_release() { mkdir -p "releases/$1"; echo "exit $2" > "releases/$1/health.sh"; }
      run_deploy() { bash deploy.sh "$1" 2>&1; echo "exit $?, live: $(basename "$(readlink current)")"; }
      create_release v7 0
      create_release v8 0
      create_release v9 1
      ln -s releases/v7 current
      run_deploy v9
    expected: |
      Rolled back to v7
      exit 1, live: v7
  - name: "Escalates when the rollback is unhealthy too"
    code: |
      create_release() { mkdir -p "releases/$1"; echo "exit $2" > "releases/$1/health.sh"; }
      run_deploy() { bash deploy.sh "$1" 2>&1; echo "exit $?, live: $(basename "$(readlink current)")"; }
      create_release v7 0
      create_release v8 0
      create_release v9 1
      ln -s releases/v7 current
      create_release v7 1
      run_deploy v9
    expected: |
      Escalate: v7 is unhealthy
      exit 2, live: v7
  - name: "Refuses an unknown release"
    code: |
      create_release() { mkdir -p "releases/$1"; echo "exit $2" > "releases/$1/health.sh"; }
      run_deploy() { bash deploy.sh "$1" 2>&1; echo "exit $?, live: $(basename "$(readlink current)")"; }
      create_release v7 0
      create_release v8 0
      create_release v9 1
      ln -s releases/v7 current
      run_deploy v99
    expected: |
      Unknown release v99
      exit 3, live: v7
  - name: "Appends every outcome to the log"
    code: |
      create_release() { mkdir -p "releases/$1"; echo "exit $2" > "releases/$1/health.sh"; }
      run_deploy() { bash deploy.sh "$1" 2>&1; echo "exit $?, live: $(basename "$(readlink current)")"; }
      create_release v7 0
      create_release v8 0
      create_release v9 1
      ln -s releases/v7 current
      for version in v8 v9 v99; do run_deploy $version >/dev/null; done
      cat deploy.log
    expected: |
      Deployed v8
      Rolled back to v8
      Unknown release v99
