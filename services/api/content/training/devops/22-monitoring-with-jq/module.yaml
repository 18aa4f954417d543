title: "Metrics and alerts"
minutes: 45
skills: [DevOps, Shell Scripting]
fileName: alerts.sh
hints:
  - "Start with `jq -r '.services[] | ...' \"$1\"`, and add one filter at a time."
  - "Use `select(.requests >= 100)` before dividing, so that you never divide by zero."
  - "Add `.percent = .errors * 100 / .requests`, select on it, and print `\"ALERT \\(.name) \\(.percent | floor)%\"`. Pipe the output to `sort`."
checks:
  - name: "Lists failing services by name"
    code: |
      run_alerts() { echo "{\"services\": [$1]}" > metrics.json; bash alerts.sh metrics.json; echo "exit $?"; }
      run_alerts '{"name":"search","requests":100,"errors":30}, {"name":"menu","requests":9000,"errors":90}, {"name":"payments","requests":1000,"errors":128}'
    expected: |
      ALERT payments 12%
      ALERT search 30%
      exit 1
  - name: "Stays quiet at exactly 5%"
    code: |
      run_alerts() { echo "{\"services\": [$1]}" > metrics.json; bash alerts.sh metrics.json; echo "exit $?"; }
      run_alerts '{"name":"cart","requests":200,"errors":10}'
    expected: |
      All healthy
      exit 0
  - name: "Alerts at 5.5%"
    code: |
      run_alerts() { echo "{\"services\": [$1]}" > metrics.json; bash alerts.sh metrics.json; echo "exit $?"; }
      run_alerts '{"name":"cart","requests":200,"errors":11}'
    expected: |
      ALERT cart 5%
      exit 1
  - name: "Ignores services with little or no traffic"
    code: |
      run_alerts() { echo "{\"services\": [$1]}" > metrics.json; bash alerts.sh metrics.json; echo "exit $?"; }
      run_alerts '{"name":"admin","requests":99,"errors":50}, {"name":"reports","requests":0,"errors":0}'
    expected: |
      All healthy
      exit 0
