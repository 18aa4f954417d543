title: 'Project: UPI spending report'
minutes: 60
skills:
- Python
- Data Analysis
fileName: spending.py
hints:
- Remove `"₹"` and `","` with `replace` before calling `float`.
- In `sum_spending`, use `continue` for any row that is not a successful debit.
- Sort the categories with the key `(-totals[name], name)`, then compute each share.
checks:
- name: Parses Indian amounts
  code: |
    print(parse_amount("₹1,25,000.50"), parse_amount("80"))
  expected: |
    125000.5 80.0
- name: Totals only successful debits
  code: |
    keys = ["category", "amount", "type", "status"]
    rows = [dict(zip(keys, values)) for values in [
        ("Travel", "₹1,000", "DEBIT", "SUCCESS"),
        ("Food", "₹400", "DEBIT", "SUCCESS"),
        ("Rent", "₹7,000", "DEBIT", "SUCCESS"),
        ("Food", "600", "DEBIT", "SUCCESS"),
        ("Food", "₹250", "DEBIT", "FAILED"),
        ("Books", "₹900", "DEBIT", "PENDING"),
        ("Salary", "₹32,000", "CREDIT", "SUCCESS"),
    ]]
    print(sorted(sum_spending(rows).items()))
  expected: |
    [('Food', 1000.0), ('Rent', 7000.0), ('Travel', 1000.0)]
- name: Ranks categories by share
  code: |
    keys = ["category", "amount", "type", "status"]
    rows = [dict(zip(keys, values)) for values in [
        ("Travel", "₹1,000", "DEBIT", "SUCCESS"),
        ("Food", "₹400", "DEBIT", "SUCCESS"),
        ("Rent", "₹7,000", "DEBIT", "SUCCESS"),
        ("Food", "600", "DEBIT", "SUCCESS"),
        ("Food", "₹250", "DEBIT", "FAILED"),
        ("Books", "₹900", "DEBIT", "PENDING"),
        ("Salary", "₹32,000", "CREDIT", "SUCCESS"),
    ]]
    print(build_report(rows))
  expected: |
    [('Rent', 77.8), ('Food', 11.1), ('Travel', 11.1)]
- name: Gives an empty report with no spending
  code: |
    row = {"category": "Gift", "amount": "₹501", "type": "CREDIT", "status": "SUCCESS"}
    print(build_report([row]))
  expected: |
    []
