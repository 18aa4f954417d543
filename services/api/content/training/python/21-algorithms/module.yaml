title: Faster algorithms
minutes: 50
skills: [Python, Algorithms, Data Structures]
fileName: deals.py
hints:
  - For each price, look up `voucher - price` in a dictionary of earlier prices.
  - Sum the first window once. Then add `profits[index]` and subtract `profits[index - days]`.
checks:
  - name: Finds two different items
    code: |
      print(find_pair([250, 120, 300, 380], 500))
      print(find_pair([250, 90, 250], 500))
      print(find_pair([250, 90], 500))
    expected: |
      (1, 3)
      (0, 2)
      None
  - name: Finds the best days, even among losses
    code: |
      print(get_best_total([5, -2, 8, 1, 9], 2))
      print(get_best_total([-7, -3, -4, -9], 2))
    expected: |
      10
      -7
  - name: Handles a list that is too short
    code: |
      print(get_best_total([5], 2), find_pair([], 100))
    expected: |
      None None
  - name: Handles one lakh values
    code: |
      values = list(range(100000))
      print(find_pair(values, 199997))
      print(get_best_total(values, 50000))
    expected: |
      (99998, 99999)
      3749975000
