title: SQL window functions
minutes: 50
skills:
- SQL
- Data Analysis
fileName: showrooms.py
hints:
- Rank inside a CTE with `PARTITION BY city ORDER BY units DESC`, then keep rank 1.
- '`RANK` keeps ties, while `ROW_NUMBER` drops them.'
- Use `SUM(units)` and `LAG(units)` over a window partitioned by city and ordered by month.
checks:
- name: Finds each city's best month
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.execute("CREATE TABLE sales (city, month, units)")
    insert = "INSERT INTO sales VALUES (?, ?, ?)"
    database.executemany(insert, [("Nashik", 1, 50), ("Nashik", 2, 90), ("Hubli", 1, 30), ("Hubli", 2, 20)])
    print(database.execute(BEST_MONTH_SQL).fetchall())
  expected: |
    [('Hubli', 1, 30), ('Nashik', 2, 90)]
- name: Keeps months that tie for best
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.execute("CREATE TABLE sales (city, month, units)")
    insert = "INSERT INTO sales VALUES (?, ?, ?)"
    database.executemany(insert, [("Salem", 3, 40), ("Salem", 2, 10), ("Salem", 1, 40)])
    print(database.execute(BEST_MONTH_SQL).fetchall())
  expected: |
    [('Salem', 1, 40), ('Salem', 3, 40)]
- name: Gives the running total and change
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.execute("CREATE TABLE sales (city, month, units)")
    insert = "INSERT INTO sales VALUES (?, ?, ?)"
    database.executemany(insert, [("Salem", 2, 35), ("Salem", 3, 30), ("Salem", 1, 20)])
    print(database.execute(TREND_SQL).fetchall())
  expected: |
    [('Salem', 1, 20, None), ('Salem', 2, 55, 15), ('Salem', 3, 85, -5)]
- name: Starts again for each city
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.execute("CREATE TABLE sales (city, month, units)")
    insert = "INSERT INTO sales VALUES (?, ?, ?)"
    database.executemany(insert, [("Nashik", 1, 50), ("Hubli", 1, 30), ("Nashik", 2, 90)])
    print(database.execute(TREND_SQL).fetchall())
  expected: |
    [('Hubli', 1, 30, None), ('Nashik', 1, 50, None), ('Nashik', 2, 140, 40)]
