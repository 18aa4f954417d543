title: SQL joins
minutes: 45
skills:
- SQL
fileName: placements.py
hints:
- Use `LEFT JOIN`, and put the status test in the `ON` clause.
- Select `COUNT(o.id)` and `COALESCE(MAX(o.lpa), 0)`, grouped by `s.id, s.name`.
- Use `NOT EXISTS` with a subquery on `o.student_id = s.id`.
checks:
- name: Counts confirmed offers and finds the best
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.executescript("""
    CREATE TABLE students (id, name);
    CREATE TABLE offers (id, student_id, status, lpa);
    INSERT INTO students VALUES (1, 'Tara');
    INSERT INTO offers VALUES (1, 1, 'confirmed', 4),
      (2, 1, 'confirmed', 7), (3, 1, 'revoked', 12);
    """)
    print(database.execute(SUMMARY_SQL).fetchall())
  expected: |
    [('Tara', 2, 7)]
- name: Keeps students without a confirmed offer
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.executescript("""
    CREATE TABLE students (id, name);
    CREATE TABLE offers (id, student_id, status, lpa);
    INSERT INTO students VALUES (1, 'Vikram'), (2, 'Farah');
    INSERT INTO offers VALUES (1, 2, 'revoked', 6);
    """)
    print(database.execute(SUMMARY_SQL).fetchall())
  expected: |
    [('Vikram', 0, 0), ('Farah', 0, 0)]
- name: Separates students who share a name
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.executescript("""
    CREATE TABLE students (id, name);
    CREATE TABLE offers (id, student_id, status, lpa);
    INSERT INTO students VALUES (1, 'Rahul'), (2, 'Rahul');
    INSERT INTO offers VALUES (1, 1, 'confirmed', 5), (2, 2, 'confirmed', 8);
    """)
    print(database.execute(SUMMARY_SQL).fetchall())
  expected: |
    [('Rahul', 1, 5), ('Rahul', 1, 8)]
- name: Lists students with no offer at all
  code: |
    import sqlite3
    database = sqlite3.connect(":memory:")
    database.executescript("""
    CREATE TABLE students (id, name);
    CREATE TABLE offers (id, student_id, status, lpa);
    INSERT INTO students VALUES (1, 'Vikram'), (2, 'Farah'), (3, 'Anil');
    INSERT INTO offers VALUES (1, 2, 'revoked', 6), (2, NULL, 'confirmed', 5);
    """)
    print(database.execute(NO_OFFER_SQL).fetchall())
  expected: |
    [('Vikram',), ('Anil',)]
