title: "Project: order desk"
minutes: 75
skills: [Python, SQL, SQLite]
fileName: orders.py
hints:
  - "Put the whole loop and the insert inside one `with db:` block."
  - Update with `WHERE name = ? AND stock >= ?`, and raise when `rowcount` is 0.
  - Read each price with a `SELECT` and `fetchone()`.
checks:
  - name: Commits the order and the new stock
    code: |
      import sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE products(name PRIMARY KEY, price, stock);
      CREATE TABLE orders(id INTEGER PRIMARY KEY, total);
      INSERT INTO products VALUES ('diya', 20, 10), ('lamp', 300, 2);
      """)
      def print_order(items):
          try:
              print(place_order(db, items))
          except ValueError:
              print("ValueError")
      def print_tables():
          print(db.execute("SELECT name, stock FROM products ORDER BY name").fetchall())
          print(db.execute("SELECT * FROM orders").fetchall())
      print_order([("diya", 4), ("lamp", 2)])
      db.rollback()
      print_tables()
    expected: |
      1
      [('diya', 6), ('lamp', 0)]
      [(1, 680)]
  - name: Undoes everything when one item is short
    code: |
      import sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE products(name PRIMARY KEY, price, stock);
      CREATE TABLE orders(id INTEGER PRIMARY KEY, total);
      INSERT INTO products VALUES ('diya', 20, 10), ('lamp', 300, 2);
      """)
      def print_order(items):
          try:
              print(place_order(db, items))
          except ValueError:
              print("ValueError")
      def print_tables():
          print(db.execute("SELECT name, stock FROM products ORDER BY name").fetchall())
          print(db.execute("SELECT * FROM orders").fetchall())
      print_order([("diya", 4), ("lamp", 3)])
      print_tables()
    expected: |
      ValueError
      [('diya', 10), ('lamp', 2)]
      []
  - name: Counts a repeated product against its stock
    code: |
      import sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE products(name PRIMARY KEY, price, stock);
      CREATE TABLE orders(id INTEGER PRIMARY KEY, total);
      INSERT INTO products VALUES ('diya', 20, 10), ('lamp', 300, 2);
      """)
      def print_order(items):
          try:
              print(place_order(db, items))
          except ValueError:
              print("ValueError")
      def print_tables():
          print(db.execute("SELECT name, stock FROM products ORDER BY name").fetchall())
          print(db.execute("SELECT * FROM orders").fetchall())
      print_order([("diya", 6), ("diya", 6)])
      print_tables()
    expected: |
      ValueError
      [('diya', 10), ('lamp', 2)]
      []
  - name: Refuses empty, invalid and unknown items
    code: |
      import sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE products(name PRIMARY KEY, price, stock);
      CREATE TABLE orders(id INTEGER PRIMARY KEY, total);
      INSERT INTO products VALUES ('diya', 20, 10), ('lamp', 300, 2);
      """)
      def print_order(items):
          try:
              print(place_order(db, items))
          except ValueError:
              print("ValueError")
      def print_tables():
          print(db.execute("SELECT name, stock FROM products ORDER BY name").fetchall())
          print(db.execute("SELECT * FROM orders").fetchall())
      for items in [[], [("diya", 0)], [("diya", 1), ("kite", 1)]]:
          print_order(items)
      print_tables()
    expected: |
      ValueError
      ValueError
      ValueError
      [('diya', 10), ('lamp', 2)]
      []
