title: SQL filters and groups
minutes: 40
skills:
- SQL
fileName: deliveries.py
hints:
- Find missing ratings with `rating IS NULL`, and finish with `LIMIT 2`.
- Filter the status in `WHERE`, and the order count in `HAVING COUNT(*) >= 2`.
checks:
- name: Finds the two largest unrated orders
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.execute("CREATE TABLE orders (id, city, status, amount, rating)")
    insert = "INSERT INTO orders VALUES (?, ?, ?, ?, ?)"
    database.executemany(insert, [
        (1, "Pune", "delivered", 120, None),
        (4, "Agra", "delivered", 300, None),
        (3, "Pune", "delivered", 300, None),
        (2, "Agra", "delivered", 450, None),
        (5, "Pune", "delivered", 900, 4),
        (6, "Pune", "cancelled", 800, None),
    ])
    print(database.execute(UNRATED_SQL).fetchall())
  expected: |
    [(2, 450), (3, 300)]
- name: Ranks cities by total
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.execute("CREATE TABLE orders (id, city, status, amount, rating)")
    insert = "INSERT INTO orders VALUES (?, ?, ?, ?, ?)"
    database.executemany(insert, [
        (1, "Agra", "delivered", 100, 5),
        (2, "Agra", "delivered", 150, None),
        (3, "Agra", "delivered", 200, 3),
        (4, "Pune", "delivered", 300, 4),
        (5, "Pune", "delivered", 400, None),
    ])
    print(database.execute(CITY_SQL).fetchall())
  expected: |
    [('Pune', 2, 700), ('Agra', 3, 450)]
- name: Counts only delivered orders towards the minimum
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.execute("CREATE TABLE orders (id, city, status, amount, rating)")
    insert = "INSERT INTO orders VALUES (?, ?, ?, ?, ?)"
    database.executemany(insert, [
        (1, "Surat", "delivered", 900, 5),
        (2, "Surat", "cancelled", 500, None),
        (3, "Kochi", "delivered", 100, 4),
        (4, "Kochi", "delivered", 200, 4),
        (5, "Kochi", "returned", 250, 1),
    ])
    print(database.execute(CITY_SQL).fetchall())
  expected: |
    [('Kochi', 2, 300)]
