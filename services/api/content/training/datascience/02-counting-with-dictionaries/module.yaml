title: Counting with dictionaries
minutes: 35
skills:
- Python
- Data Analysis
fileName: orders.py
hints:
- '`totals.get(dish, 0)` gives 0 for a dish you have not seen yet.'
- Call `count_plates` inside `get_top_dishes`, then sort with the key `(-totals[dish], dish)` and slice.
checks:
- name: Adds up the plates of each dish
  code: |
    orders = [
        {"dish": "Poha", "plates": 3},
        {"dish": "Vada", "plates": 2},
        {"dish": "Idli", "plates": 3},
        {"dish": "Vada", "plates": 4},
    ]
    print(sorted(count_plates(orders).items()))
  expected: |
    [('Idli', 3), ('Poha', 3), ('Vada', 6)]
- name: Puts the best seller first
  code: |
    orders = [
        {"dish": "Poha", "plates": 3},
        {"dish": "Vada", "plates": 2},
        {"dish": "Idli", "plates": 3},
        {"dish": "Vada", "plates": 4},
    ]
    print(get_top_dishes(orders, 1))
  expected: |
    ['Vada']
- name: Breaks ties alphabetically
  code: |
    orders = [
        {"dish": "Poha", "plates": 3},
        {"dish": "Vada", "plates": 2},
        {"dish": "Idli", "plates": 3},
        {"dish": "Vada", "plates": 4},
    ]
    print(get_top_dishes(orders, 5))
  expected: |
    ['Vada', 'Idli', 'Poha']
- name: Handles a day with no orders
  code: |
    print(dict(count_plates([])), get_top_dishes([], 3))
  expected: |
    {} []
