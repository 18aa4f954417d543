title: Filtering DataFrames
minutes: 40
skills:
- Pandas
- Python
fileName: flats.py
hints:
- Build one mask for each condition and combine them with `&`.
- '`flats.assign(rate=...)` adds a column without changing `flats`.'
- Sort by `["rate", "name"]`, take `head(limit)` and call `tolist()` on the names.
checks:
- name: Applies both limits, edges included
  code: |
    import pandas as pd
    flats = pd.DataFrame({
        "name": ["Wakad", "Baner", "Aundh", "Kothrud"],
        "bhk": [2, 3, 1, 3],
        "rent": [20000, 30000, 12000, 18000],
        "sqft": [800, 1500, 400, 720],
    })
    print(filter_flats(flats, 2, 20000)["name"].tolist())
    print(filter_flats(flats, 4, 50000)["name"].tolist())
  expected: |
    ['Wakad', 'Kothrud']
    []
- name: Adds the rent per square foot
  code: |
    import pandas as pd
    flats = pd.DataFrame({
        "name": ["Wakad", "Baner", "Aundh", "Kothrud"],
        "bhk": [2, 3, 1, 3],
        "rent": [20000, 30000, 12000, 18000],
        "sqft": [800, 1500, 400, 720],
    })
    print(add_rate(flats)["rate"].round(2).tolist())
  expected: |
    [25.0, 20.0, 30.0, 25.0]
- name: Ranks by rate, then by name
  code: |
    import pandas as pd
    flats = pd.DataFrame({
        "name": ["Wakad", "Baner", "Aundh", "Kothrud"],
        "bhk": [2, 3, 1, 3],
        "rent": [20000, 30000, 12000, 18000],
        "sqft": [800, 1500, 400, 720],
    })
    print(list_best_value(flats, 3))
  expected: |
    ['Baner', 'Kothrud', 'Wakad']
- name: Leaves the input unchanged
  code: |
    import pandas as pd
    flats = pd.DataFrame({
        "name": ["Wakad", "Baner", "Aundh", "Kothrud"],
        "bhk": [2, 3, 1, 3],
        "rent": [20000, 30000, 12000, 18000],
        "sqft": [800, 1500, 400, 720],
    })
    add_rate(flats)
    print(list_best_value(flats, 1))
    print(list(flats.columns))
    print(flats["name"].tolist())
  expected: |
    ['Baner']
    ['name', 'bhk', 'rent', 'sqft']
    ['Wakad', 'Baner', 'Aundh', 'Kothrud']
