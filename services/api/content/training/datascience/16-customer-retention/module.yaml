title: 'Project: Customer retention'
minutes: 70
skills:
- SQL
- Data Analysis
fileName: retention.py
hints:
- Start with a CTE of distinct customers and months, filtered to delivered orders. A second CTE takes each customer's `MIN(month)`.
- Left join on the customer and on `a.month = date(c.month, '+1 month')`.
- The rate is `ROUND(100.0 * COUNT(a.month) / COUNT(*), 1)`.
checks:
- name: Reports each cohort's size and rate
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.execute("CREATE TABLE orders (customer_id, day, status)")
    database.executemany("INSERT INTO orders VALUES (?, ?, ?)", [
        (1, "2025-01-05", "delivered"),
        (2, "2025-01-12", "delivered"),
        (3, "2025-01-31", "delivered"),
        (3, "2025-02-02", "delivered"),
        (4, "2025-02-10", "delivered"),
        (1, "2025-03-01", "delivered"),
    ])
    print(database.execute(RETENTION_SQL).fetchall())
  expected: |
    [('2025-01-01', 3, 1, 33.3), ('2025-02-01', 1, 0, 0.0)]
- name: Counts a frequent customer once
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.execute("CREATE TABLE orders (customer_id, day, status)")
    database.executemany("INSERT INTO orders VALUES (?, ?, ?)", [
        (1, "2025-04-01", "delivered"),
        (1, "2025-05-03", "delivered"),
        (1, "2025-05-20", "delivered"),
        (2, "2025-04-09", "delivered"),
        (2, "2025-04-19", "delivered"),
    ])
    print(database.execute(RETENTION_SQL).fetchall())
  expected: |
    [('2025-04-01', 2, 1, 50.0)]
- name: Follows December into January
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.execute("CREATE TABLE orders (customer_id, day, status)")
    database.executemany("INSERT INTO orders VALUES (?, ?, ?)", [
        (1, "2024-12-25", "delivered"),
        (1, "2025-01-14", "delivered"),
    ])
    print(database.execute(RETENTION_SQL).fetchall())
  expected: |
    [('2024-12-01', 1, 1, 100.0)]
- name: Ignores orders that were not delivered
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.execute("CREATE TABLE orders (customer_id, day, status)")
    database.executemany("INSERT INTO orders VALUES (?, ?, ?)", [
        (1, "2025-06-10", "cancelled"),
        (1, "2025-07-10", "delivered"),
        (1, "2025-08-10", "returned"),
    ])
    print(database.execute(RETENTION_SQL).fetchall())
  expected: |
    [('2025-07-01', 1, 0, 0.0)]
