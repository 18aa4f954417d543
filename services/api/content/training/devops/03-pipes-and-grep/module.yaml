title: "Pipes and grep"
minutes: 35
skills: [Linux, Shell Scripting]
fileName: failures.sh
hints:
  - "`grep '^FAILED,'` matches the word only at the start of a line."
  - "Add `-c` to count matches, and `-i` to ignore case."
  - "Pipe the matching lines through `cut -d, -f2` and then `sort -u`."
checks:
  - name: "Counts failures and lists each bank once"
    code: |
      printf '%s\n' FAILED,Narmada,timeout OK,Ganga,rent FAILED,Kaveri,limit FAILED,Narmada,pin > payments.log
      bash failures.sh
    expected: |
      3
      Kaveri
      Narmada
  - name: "Accepts a lower-case status"
    code: |
      printf '%s\n' failed,Tapti,timeout FAILED,Ganga,limit > payments.log
      bash failures.sh
    expected: |
      2
      Ganga
      Tapti
  - name: "Ignores the word FAILED in a note"
    code: |
      printf '%s\n' 'OK,Ganga,FAILED once before' FAILED,Kaveri,limit > payments.log
      bash failures.sh
    expected: |
      1
      Kaveri
  - name: "Prints 0 when nothing failed"
    code: |
      echo OK,Ganga,rent > payments.log
      bash failures.sh
    expected: |
      0
