title: "Arguments and exit codes"
minutes: 40
skills: [Shell Scripting]
fileName: disk.sh
hints:
  - "Validate first: `[[ ! $1 =~ ^[0-9]+$ ]]` is true for a missing or non-numeric argument."
  - "Send the usage line to standard error with `>&2`, then `exit 3`."
  - "Test the highest threshold first, with `(( percent >= 90 ))`."
checks:
  - name: "Reports OK below 80"
    code: |
      for percent in 9 79; do bash disk.sh $percent; echo "exit $?"; done
    expected: |
      OK 9%
      exit 0
      OK 79%
      exit 0
  - name: "Warns from 80 to 89"
    code: |
      for percent in 80 89; do bash disk.sh $percent; echo "exit $?"; done
    expected: |
      WARNING 80%
      exit 1
      WARNING 89%
      exit 1
  - name: "Is critical from 90"
    code: |
      for percent in 90 100; do bash disk.sh $percent; echo "exit $?"; done
    expected: |
      CRITICAL 90%
      exit 2
      CRITICAL 100%
      exit 2
  - name: "Rejects missing and non-numeric input"
    code: |
      bash disk.sh 2>/dev/null; echo "exit $?"
      bash disk.sh 8x 2>error.txt; echo "exit $?"
      echo "stderr: $(cat error.txt)"
    expected: |
      exit 3
      exit 3
      stderr: Usage: disk.sh PERCENT
