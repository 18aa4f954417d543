title: SQL with sqlite3
minutes: 45
skills: [Python, SQL, SQLite]
fileName: jobs.py
hints:
  - "Insert inside `with db:`, using three `?` placeholders."
  - Sort with `ORDER BY salary DESC, title`, then take `row[0]` from each row.
checks:
  - name: Commits a job and returns its id
    code: |
      import sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE jobs(id INTEGER PRIMARY KEY, title, city, salary);
      INSERT INTO jobs VALUES
        (1, 'Tester', 'Pune', 30000), (2, 'Analyst', 'Pune', 30000),
        (3, 'Developer', 'Pune', 45000), (4, 'Intern', 'Pune', 12000),
        (5, 'Designer', 'Kochi', 50000);
      """)
      print(add_job(db, "Support", "Noida", 25000))
      db.rollback()
      print(db.execute("SELECT * FROM jobs WHERE id > 5").fetchall())
    expected: |
      6
      [(6, 'Support', 'Noida', 25000)]
  - name: Filters and sorts the titles
    code: |
      import sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE jobs(id INTEGER PRIMARY KEY, title, city, salary);
      INSERT INTO jobs VALUES
        (1, 'Tester', 'Pune', 30000), (2, 'Analyst', 'Pune', 30000),
        (3, 'Developer', 'Pune', 45000), (4, 'Intern', 'Pune', 12000),
        (5, 'Designer', 'Kochi', 50000);
      """)
      print(find_titles(db, "Pune", 30000))
    expected: |
      ['Developer', 'Analyst', 'Tester']
  - name: Returns an empty list for no match
    code: |
      import sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE jobs(id INTEGER PRIMARY KEY, title, city, salary);
      INSERT INTO jobs VALUES
        (1, 'Tester', 'Pune', 30000), (2, 'Analyst', 'Pune', 30000),
        (3, 'Developer', 'Pune', 45000), (4, 'Intern', 'Pune', 12000),
        (5, 'Designer', 'Kochi', 50000);
      """)
      print(find_titles(db, "Agra", 0))
    expected: |
      []
  - name: Treats apostrophes as plain text
    code: |
      import sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE jobs(id INTEGER PRIMARY KEY, title, city, salary);
      INSERT INTO jobs VALUES
        (1, 'Tester', 'Pune', 30000), (2, 'Analyst', 'Pune', 30000),
        (3, 'Developer', 'Pune', 45000), (4, 'Intern', 'Pune', 12000),
        (5, 'Designer', 'Kochi', 50000);
      """)
      add_job(db, "Founder's Associate", "St Mary's Island", 40000)
      print(find_titles(db, "St Mary's Island", 0))
    expected: |
      ["Founder's Associate"]
