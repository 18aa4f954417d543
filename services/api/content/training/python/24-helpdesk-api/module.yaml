title: "Project: helpdesk API"
minutes: 90
skills: [Python, REST APIs, SQL]
fileName: helpdesk.py
hints:
  - Select with `WHERE id = ? AND owner = ?`.
  - Call `get_ticket` from the other two handlers, to check ownership and to build the body.
  - "Make each change inside `with db:`."
checks:
  - name: Creates a ticket for the signed-in user
    code: |
      import json, sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE tickets(id INTEGER PRIMARY KEY, owner, title, status);
      INSERT INTO tickets VALUES (1, 'anu', 'Fan', 'open'), (2, 'raj', 'Tap', 'open');
      """)
      def print_response(user, route, data=None):
          status, body = route_request(db, user, route, data)
          db.rollback()
          print(status, json.dumps(body, sort_keys=True))
      print_response("anu", "POST /tickets", {"title": " Warden's bell ", "owner": "raj"})
      print_response("anu", "GET /tickets/3")
    expected: |
      201 {"id": 3, "status": "open", "title": "Warden's bell"}
      200 {"id": 3, "status": "open", "title": "Warden's bell"}
  - name: Refuses invalid titles
    code: |
      import json, sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE tickets(id INTEGER PRIMARY KEY, owner, title, status);
      INSERT INTO tickets VALUES (1, 'anu', 'Fan', 'open'), (2, 'raj', 'Tap', 'open');
      """)
      def print_response(user, route, data=None):
          status, body = route_request(db, user, route, data)
          db.rollback()
          print(status, json.dumps(body, sort_keys=True))
      for data in [{}, {"title": " "}, {"title": 7}]:
          print_response("anu", "POST /tickets", data)
      print(db.execute("SELECT COUNT(*) FROM tickets").fetchone()[0])
    expected: |
      422 null
      422 null
      422 null
      2
  - name: Hides missing and other people's tickets
    code: |
      import json, sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE tickets(id INTEGER PRIMARY KEY, owner, title, status);
      INSERT INTO tickets VALUES (1, 'anu', 'Fan', 'open'), (2, 'raj', 'Tap', 'open');
      """)
      def print_response(user, route, data=None):
          status, body = route_request(db, user, route, data)
          db.rollback()
          print(status, json.dumps(body, sort_keys=True))
      print_response("anu", "GET /tickets/9")
      print_response("anu", "GET /tickets/2")
      print_response("anu", "POST /tickets/2/close")
      print_response("raj", "GET /tickets/2")
    expected: |
      404 null
      404 null
      404 null
      200 {"id": 2, "status": "open", "title": "Tap"}
  - name: Closes one ticket, once
    code: |
      import json, sqlite3
      db = sqlite3.connect(":memory:")
      db.executescript("""
      CREATE TABLE tickets(id INTEGER PRIMARY KEY, owner, title, status);
      INSERT INTO tickets VALUES (1, 'anu', 'Fan', 'open'), (2, 'raj', 'Tap', 'open');
      """)
      def print_response(user, route, data=None):
          status, body = route_request(db, user, route, data)
          db.rollback()
          print(status, json.dumps(body, sort_keys=True))
      print_response("anu", "POST /tickets/1/close")
      print_response("anu", "POST /tickets/1/close")
      print_response("raj", "POST /tickets/1/close")
      print_response("raj", "GET /tickets/2")
    expected: |
      200 {"id": 1, "status": "closed", "title": "Fan"}
      409 null
      404 null
      200 {"id": 2, "status": "open", "title": "Tap"}
