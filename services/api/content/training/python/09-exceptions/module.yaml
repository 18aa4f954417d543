title: Handling errors
minutes: 40
skills: [Python]
fileName: marks.py
hints:
  - Catch the `ValueError` from `int` and raise a new one with your own message.
  - Loop with `enumerate(texts, 1)`, and put the `try` inside the loop.
checks:
  - name: Accepts marks at both limits
    code: |
      print([parse_mark("0"), parse_mark(" 100 ")])
    expected: |
      [0, 100]
  - name: Raises ValueError with a clear message
    code: |
      for text in ["7.5", "-1", "101"]:
          try:
              print(parse_mark(text))
          except ValueError as error:
              print(error)
    expected: |
      not a whole number
      not from 0 to 100
      not from 0 to 100
  - name: Carries on after bad rows
    code: |
      marks, errors = parse_marks(["82", "absent", "0", "140"])
      print(marks)
      print(errors)
    expected: |
      [82, 0]
      ['row 2: not a whole number', 'row 4: not from 0 to 100']
