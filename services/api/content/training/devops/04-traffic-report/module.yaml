title: "Project: traffic report"
minutes: 60
skills: [Linux, Shell Scripting]
fileName: report.sh
hints:
  - "Capture a result inside text with `echo \"Requests: $(wc -l < access.log)\"`."
  - "Cut out field 4 before searching for `^5`, so that a size of 500 is not counted."
  - "For the ranking, use `sort | uniq -c | sort -k1,1nr -k2 | head -n 2`, then `awk '{print $2, $1}'`."
checks:
  - name: "Reports a busy morning"
    code: |
      {
        for index in {1..10}; do echo 'c1 GET /results 200 90'; done
        for index in {1..9}; do echo 'c2 POST /login 503 12'; done
        echo 'c3 GET /about 500 12'
      } > access.log
      bash report.sh
    expected: |
      Requests: 20
      Server errors: 10
      /results 10
      /login 9
  - name: "Does not mistake a size or a 404 for a server error"
    code: |
      printf '%s\n' 'c1 GET /roll/502 200 500' 'c2 GET /roll/502 404 503' > access.log
      bash report.sh
    expected: |
      Requests: 2
      Server errors: 0
      /roll/502 2
  - name: "Orders tied paths alphabetically"
    code: |
      printf 'c1 GET %s 200 1\n' /results /fees /login > access.log
      bash report.sh
    expected: |
      Requests: 3
      Server errors: 0
      /fees 1
      /login 1
  - name: "Handles an empty log"
    code: |
      touch access.log
      bash report.sh
    expected: |
      Requests: 0
      Server errors: 0
