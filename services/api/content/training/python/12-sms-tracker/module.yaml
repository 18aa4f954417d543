title: "Project: SMS expense tracker"
minutes: 70
skills: [Python, JSON]
fileName: tracker.py
hints:
  - "Try `rs (\\d[\\d,]*(?:\\.\\d+)?) paid to `, then a group for the payee. `(?:...)` groups without capturing."
  - Remove the commas, then use `int(Decimal(text) * 100)`.
  - Start with `json.loads` and finish with `json.dumps`.
checks:
  - name: Reads a payment with commas
    code: |
      print(parse_payment("Alert: RS 1,25,000 paid to Bikes24@UPI. Ref 881"))
    expected: |
      ('bikes24@upi', 12500000)
  - name: Keeps every paisa
    code: |
      print(parse_payment("Rs 19.99 paid to chai@upi"))
    expected: |
      ('chai@upi', 1999)
  - name: Ignores money received
    code: |
      print(parse_payment("Rs 500 received from anu@upi"))
    expected: |
      None
  - name: Totals each payee as JSON
    code: |
      import json
      inbox = ["Rs 20 paid to chai@upi", "Win Rs 900 today", "Rs 45.50 paid to metro@upi", "Rs 15 paid to CHAI@upi"]
      report = json.loads(build_report(json.dumps(inbox)))
      print(json.dumps(report, sort_keys=True))
    expected: |
      {"payees": {"chai@upi": 3500, "metro@upi": 4550}, "skipped": 1}
