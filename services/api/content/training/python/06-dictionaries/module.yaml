title: Dictionaries
minutes: 35
skills: [Python, Data Structures]
fileName: stock.py
hints:
  - Start with `stock.copy()`, and use `get(name, 0)` for names that may be new.
  - Loop over `order.items()` and keep a difference only when it is above 0.
checks:
  - name: Adds new and repeated medicines
    code: |
      stock = {"balm": 4, "ors": 10}
      updated = add_delivery(stock, [("ors", 5), ("zinc", 2), ("ors", 1)])
      print(sorted(updated.items()))
    expected: |
      [('balm', 4), ('ors', 16), ('zinc', 2)]
  - name: Finds short and unknown medicines
    code: |
      stock = {"balm": 4, "ors": 10}
      print(sorted(find_shortages(stock, {"balm": 7, "gauze": 2}).items()))
    expected: |
      [('balm', 3), ('gauze', 2)]
  - name: Reports nothing when stock is enough
    code: |
      stock = {"balm": 4, "ors": 10}
      print(dict(find_shortages(stock, {"balm": 4, "ors": 1})))
    expected: |
      {}
  - name: Leaves the stock unchanged
    code: |
      stock = {"balm": 4, "ors": 10}
      add_delivery(stock, [("ors", 5)])
      find_shortages(stock, {"gauze": 2})
      print(stock)
    expected: |
      {'balm': 4, 'ors': 10}
