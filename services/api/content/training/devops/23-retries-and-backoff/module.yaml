title: "Retries and backoff"
minutes: 45
skills: [Shell Scripting]
fileName: retry.sh
hints:
  - "After `shift`, `\"$@\"` is the command with its arguments intact."
  - "Run `\"$@\" && exit 0`, and save `exit_code=$?` on the very next line."
  - "Exit before sleeping when the last attempt has failed. Double with `delay=$((delay * 2))`."
checks:
  - name: "Runs once when the command succeeds"
    code: |
      sleep() { echo "sleep ${1%s}"; }
      call_gateway() {
        echo call >> calls.txt
        local call_count=$(wc -l < calls.txt)
        echo "attempt $call_count"
        (( call_count >= $1 )) || return 7
      }
      export -f sleep call_gateway
      bash retry.sh 3 call_gateway 1; echo "exit $?"
    expected: |
      attempt 1
      exit 0
  - name: "Doubles the wait until it succeeds"
    code: |
      sleep() { echo "sleep ${1%s}"; }
      call_gateway() {
        echo call >> calls.txt
        local call_count=$(wc -l < calls.txt)
        echo "attempt $call_count"
        (( call_count >= $1 )) || return 7
      }
      export -f sleep call_gateway
      bash retry.sh 5 call_gateway 4; echo "exit $?"
    expected: |
      attempt 1
      sleep 1
      attempt 2
      sleep 2
      attempt 3
      sleep 4
      attempt 4
      exit 0
  - name: "Gives up with the command's exit code"
    code: |
      sleep() { echo "sleep ${1%s}"; }
      call_gateway() {
        echo call >> calls.txt
        local call_count=$(wc -l < calls.txt)
        echo "attempt $call_count"
        (( call_count >= $1 )) || return 7
      }
      export -f sleep call_gateway
      bash retry.sh 2 call_gateway 9; echo "exit $?"
    expected: |
      attempt 1
      sleep 1
      attempt 2
      exit 7
  - name: "Keeps an argument with spaces whole"
    code: |
      sleep() { echo "sleep ${1%s}"; }
      call_gateway() {
        echo call >> calls.txt
        local call_count=$(wc -l < calls.txt)
        echo "attempt $call_count"
        (( call_count >= $1 )) || return 7
      }
      export -f sleep call_gateway
      bash retry.sh 1 printf '[%s]\n' 'Navi Mumbai'
    expected: |
      [Navi Mumbai]
