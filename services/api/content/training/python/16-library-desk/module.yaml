title: "Project: library desk"
minutes: 70
skills: [Python, Object-Oriented Programming]
fileName: library.py
hints:
  - Store a `Loan` under each book in `self._loans`.
  - Count the member's loans from `self._loans.values()` before you add one.
  - The days late are `(today - loan.due_on).days`, but never below 0.
checks:
  - name: Sets the due date across a leap day
    code: |
      from datetime import date
      library = Library()
      today = date(2024, 2, 20)
      print(library.lend_book("Godaan", "Anu", today))
    expected: |
      2024-03-05
  - name: Fines only late returns
    code: |
      from datetime import date
      library = Library()
      today = date(2024, 2, 20)
      for day in [1, 5, 8]:
          library.lend_book("Godaan", "Anu", today)
          print(library.return_book("Godaan", date(2024, 3, day)))
    expected: |
      0
      0
      15
  - name: Refuses a book that is out and a third book
    code: |
      from datetime import date
      library = Library()
      today = date(2024, 2, 20)
      for book, member in [("A", "Anu"), ("A", "Raj"), ("B", "Anu"), ("C", "Anu"), ("C", "Raj")]:
          try:
              library.lend_book(book, member, today)
              print(book, "to", member)
          except LoanError as error:
              print(error)
    expected: |
      A to Anu
      already on loan
      B to Anu
      limit reached
      C to Raj
  - name: Refuses a second return
    code: |
      from datetime import date
      library = Library()
      today = date(2024, 2, 20)
      library.lend_book("Godaan", "Anu", today)
      library.return_book("Godaan", today)
      try:
          print(library.return_book("Godaan", today))
      except LoanError as error:
          print(error)
    expected: |
      not on loan
