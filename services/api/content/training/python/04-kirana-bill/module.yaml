title: "Project: kirana bill"
minutes: 60
skills: [Python]
fileName: bill.py
hints:
  - Unpack with `for name, quantity, price in items`, and keep a subtotal.
  - "Format every amount with `:.2f`, and finish with `\"\\n\".join(lines)`."
checks:
  - name: Prints items and the total
    code: |
      print(format_bill([("Dal", 2, 110), ("Milk", 3, 28.5)]))
    expected: |
      Dal x2: 220.00
      Milk x3: 85.50
      Total: 305.50
  - name: Gives the discount from 500
    code: |
      print(f"{get_discount(499):.2f} {get_discount(500):.2f}")
    expected: |
      0.00 25.00
  - name: Shows and subtracts the discount
    code: |
      print(format_bill([("Ghee", 1, 600), ("Tea", 2, 100)]))
    expected: |
      Ghee x1: 600.00
      Tea x2: 200.00
      Discount: 40.00
      Total: 760.00
  - name: Skips items with no quantity
    code: |
      print(format_bill([("Soap", 0, 35)]))
    expected: |
      Total: 0.00
