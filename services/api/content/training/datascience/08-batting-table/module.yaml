title: 'Project: Batting table'
minutes: 60
skills:
- Pandas
- Data Analysis
fileName: batting.py
hints:
- Add helper columns with `~balls["wide"]` and `balls["runs"].isin([4, 6])`.
- Sum the three columns per batter, then compute the strike rate from the totals.
- Filter on `faced`, then sort by `["strike_rate", "batter"]` with `ascending=[False, True]`.
checks:
- name: Counts runs, balls faced and boundaries
  code: |
    import pandas as pd
    balls = pd.DataFrame([
        ("Zoya", 4, False), ("Zoya", 0, True),
        ("Zoya", 5, False), ("Isha", 6, False),
        ("Anu", 1, False), ("Anu", 0, False),
        ("Mini", 3, False), ("Mini", 6, False),
    ], columns=["batter", "runs", "wide"])
    row = build_table(balls).loc["Zoya"]
    print([int(row[c]) for c in ["runs", "faced", "boundaries"]])
  expected: |
    [9, 2, 1]
- name: Computes strike rates from totals
  code: |
    import pandas as pd
    balls = pd.DataFrame([
        ("Zoya", 4, False), ("Zoya", 0, True),
        ("Zoya", 5, False), ("Isha", 6, False),
        ("Anu", 1, False), ("Anu", 0, False),
        ("Mini", 3, False), ("Mini", 6, False),
    ], columns=["batter", "runs", "wide"])
    print(build_table(balls).sort_index()["strike_rate"].round(1).tolist())
  expected: |
    [50.0, 600.0, 450.0, 450.0]
- name: Keeps a batter who got only a wide
  code: |
    import pandas as pd
    balls = pd.DataFrame({"batter": ["Ritu"], "runs": [0], "wide": [True]})
    row = build_table(balls).loc["Ritu"]
    print(int(row["faced"]), float(row["strike_rate"]))
  expected: |
    0 nan
- name: Ranks only batters with enough balls
  code: |
    import pandas as pd
    balls = pd.DataFrame([
        ("Zoya", 4, False), ("Zoya", 0, True),
        ("Zoya", 5, False), ("Isha", 6, False),
        ("Anu", 1, False), ("Anu", 0, False),
        ("Mini", 3, False), ("Mini", 6, False),
    ], columns=["batter", "runs", "wide"])
    print(list_fastest(balls, 2))
    print(list_fastest(balls, 3))
  expected: |
    ['Mini', 'Zoya', 'Anu']
    []
