title: Lists and loops
minutes: 35
skills: [Python]
fileName: spending.py
hints:
  - Start with a total of 0 and an empty list. Append the total on every round.
  - Loop over `enumerate(get_totals(amounts), 1)` and return as soon as a total is too large.
checks:
  - name: Builds running totals in a new list
    code: |
      amounts = [120, 0, 80, 300]
      print(get_totals(amounts))
      print(amounts)
    expected: |
      [120, 120, 200, 500]
      [120, 0, 80, 300]
  - name: Finds the first day over budget
    code: |
      print(find_overspend([200, 250, 100, 90], 500))
    expected: |
      3
  - name: Allows spending exactly the budget
    code: |
      print(find_overspend([200, 300], 500))
    expected: |
      None
  - name: Handles an empty list
    code: |
      print(get_totals([]), find_overspend([], 100))
    expected: |
      [] None
