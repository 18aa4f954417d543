title: Values and functions
minutes: 25
skills: [Python]
fileName: recharge.py
hints:
  - Divide with `/`, then pass the result to `round(value, 2)`.
  - Use `days // 7` and `days % 7`, and put both into an f-string.
checks:
  - name: Rounds the daily cost
    code: |
      print(get_daily_cost(299, 28))
      print(get_daily_cost(719, 84))
    expected: |
      10.68
      8.56
  - name: Splits days into weeks
    code: |
      print(format_validity(45))
    expected: |
      6w 3d
  - name: Shows zero weeks and zero days
    code: |
      print(format_validity(5))
      print(format_validity(28))
    expected: |
      0w 5d
      4w 0d
