title: Regular expressions
minutes: 45
skills: [Python]
fileName: patterns.py
hints:
  - Use `re.fullmatch` for the PAN, and `\b` at both ends of the other patterns.
  - Capture the last four digits in a group, and replace with `r"XXXXXX\1"`.
checks:
  - name: Validates the whole PAN
    code: |
      print([is_pan(text) for text in ["ABCDE1234F", "ABCDE1234FG", "abcde1234f", "ABCD12345F"]])
    expected: |
      [True, False, False, False]
  - name: Finds only whole PIN codes
    code: |
      print(list_pincodes("From 560001 to 110020, ref 012345, order 12345678"))
    expected: |
      ['560001', '110020']
  - name: Masks every mobile number
    code: |
      print(mask_phones("Call 9000000001 or 7000001234."))
    expected: |
      Call XXXXXX0001 or XXXXXX1234.
  - name: Leaves other numbers alone
    code: |
      print(mask_phones("PNR 4123456789, account 900000000012"))
    expected: |
      PNR 4123456789, account 900000000012
