title: Making decisions
minutes: 30
skills: [Python]
fileName: ticket.py
hints:
  - Return 0 straight away for a child under 5.
  - Choose the price with one `if` chain, then add the weekend charge in a separate `if`.
checks:
  - name: Lets small children in free on any day
    code: |
      print(get_price(4, False), get_price(4, True))
    expected: |
      0 0
  - name: Charges ages 5 to 17
    code: |
      print(get_price(5, False), get_price(17, False))
    expected: |
      30 30
  - name: Charges adults and seniors
    code: |
      print(get_price(18, False), get_price(59, False), get_price(60, False))
    expected: |
      80 80 40
  - name: Adds the weekend charge
    code: |
      print(get_price(10, True), get_price(30, True), get_price(70, True))
    expected: |
      50 100 60
