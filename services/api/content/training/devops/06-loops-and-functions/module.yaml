title: "Loops and functions"
minutes: 40
skills: [Shell Scripting]
fileName: compress.sh
hints:
  - "Loop with `for file in \"$directory\"/*.log; do ... done`."
  - "`[[ -s $file ]] || continue` skips empty files, and also the pattern itself when nothing matches."
  - "Quote the name in `gzip \"$file\"`, and count with `count=$((count + 1))`."
checks:
  - name: "Compresses logs and leaves other files"
    code: |
      mkdir logs
      echo paid | tee logs/api.log logs/web.log > logs/notes.txt
      bash compress.sh logs
      ls logs
    expected: |
      Compressed: 2
      api.log.gz
      notes.txt
      web.log.gz
  - name: "Skips an empty log"
    code: |
      mkdir logs
      touch logs/idle.log
      bash compress.sh logs
      ls logs
    expected: |
      Compressed: 0
      idle.log
  - name: "Handles spaces in names"
    code: |
      mkdir 'pune branch'
      echo 'counter 4 opened' > 'pune branch/day one.log'
      bash compress.sh 'pune branch'
      gzip -dc 'pune branch/day one.log.gz'
    expected: |
      Compressed: 1
      counter 4 opened
  - name: "Is quiet when there are no logs"
    code: |
      mkdir logs
      bash compress.sh logs 2>&1
    expected: |
      Compressed: 0
