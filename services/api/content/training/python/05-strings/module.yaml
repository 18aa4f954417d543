title: Cleaning text
minutes: 35
skills: [Python, Data Cleaning]
fileName: contacts.py
hints:
  - For the name, use `split`, `join` and `title`.
  - For the phone, test with `startswith` and cut the prefix off with a slice.
checks:
  - name: Tidies spaces and capitals
    code: |
      print(clean_name("  priya   NAIR "))
    expected: |
      Priya Nair
  - name: Removes prefixes and separators
    code: |
      print(clean_phone("+91 90000-00001"))
      print(clean_phone(" 090000 00002"))
    expected: |
      9000000001
      9000000002
  - name: Keeps a number that starts with 91
    code: |
      print(clean_phone("91000 00910"))
    expected: |
      9100000910
  - name: Refuses wrong lengths and letters
    code: |
      for text in ["90000", "900000000012", "90000abcde"]:
          print(clean_phone(text))
    expected: |
      None
      None
      None
