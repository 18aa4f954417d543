title: SQL joins and reports
minutes: 50
skills: [Python, SQL]
fileName: reports.py
hints:
  - Use a `LEFT JOIN` with the status test in its `ON` clause, and `COALESCE` around the sum.
  - Group by the customer's id, and filter the regulars with `HAVING COUNT(*) >= ?`.
checks:
  - name: Totals only paid orders
    code: |
      import sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE customers(id INTEGER PRIMARY KEY, name);
      CREATE TABLE orders(id INTEGER PRIMARY KEY, customer_id, amount, status);
      INSERT INTO customers VALUES (1, 'Ravi'), (2, 'Isha');
      INSERT INTO orders VALUES
        (1, 1, 200, 'paid'), (2, 1, 300, 'paid'),
        (3, 2, 400, 'paid'), (4, 2, 900, 'cancelled');
      """)
      print(list_spending(db))
    expected: |
      [('Ravi', 500), ('Isha', 400)]
  - name: Includes customers who paid for nothing
    code: |
      import sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE customers(id INTEGER PRIMARY KEY, name);
      CREATE TABLE orders(id INTEGER PRIMARY KEY, customer_id, amount, status);
      INSERT INTO customers VALUES (1, 'Ravi'), (2, 'Isha');
      INSERT INTO orders VALUES
        (1, 1, 200, 'paid'), (2, 1, 300, 'paid'),
        (3, 2, 400, 'paid'), (4, 2, 900, 'cancelled');
      """)
      db.execute("INSERT INTO customers VALUES (3, 'Om'), (4, 'Bala')")
      db.execute("INSERT INTO orders VALUES (5, 3, 50, 'cancelled')")
      print(list_spending(db))
    expected: |
      [('Ravi', 500), ('Isha', 400), ('Bala', 0), ('Om', 0)]
  - name: Finds regular customers
    code: |
      import sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE customers(id INTEGER PRIMARY KEY, name);
      CREATE TABLE orders(id INTEGER PRIMARY KEY, customer_id, amount, status);
      INSERT INTO customers VALUES (1, 'Ravi'), (2, 'Isha');
      INSERT INTO orders VALUES
        (1, 1, 200, 'paid'), (2, 1, 300, 'paid'),
        (3, 2, 400, 'paid'), (4, 2, 900, 'cancelled');
      """)
      print(list_regulars(db, 1), list_regulars(db, 2))
    expected: |
      ['Isha', 'Ravi'] ['Ravi']
  - name: Keeps customers with the same name apart
    code: |
      import sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE customers(id INTEGER PRIMARY KEY, name);
      CREATE TABLE orders(id INTEGER PRIMARY KEY, customer_id, amount, status);
      INSERT INTO customers VALUES (1, 'Ravi'), (2, 'Isha');
      INSERT INTO orders VALUES
        (1, 1, 200, 'paid'), (2, 1, 300, 'paid'),
        (3, 2, 400, 'paid'), (4, 2, 900, 'cancelled');
      """)
      db.execute("INSERT INTO customers VALUES (3, 'Isha')")
      db.execute("INSERT INTO orders VALUES (5, 3, 150, 'paid')")
      print(list_spending(db))
      print(list_regulars(db, 2))
    expected: |
      [('Ravi', 500), ('Isha', 400), ('Isha', 150)]
      ['Ravi']
