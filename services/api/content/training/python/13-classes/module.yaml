title: Classes and objects
minutes: 45
skills: [Python, Object-Oriented Programming]
fileName: cart.py
hints:
  - In `__init__`, create a list or dictionary on `self`.
  - In `DeliveryCart`, start from `super().get_total()`.
checks:
  - name: Adds and removes lines
    code: |
      cart = Cart()
      cart.add_item("samosa", 15, 2)
      cart.add_item("lassi", 40, 1)
      cart.add_item("samosa", 15, 1)
      print(cart.get_total())
      cart.remove_item("samosa")
      cart.remove_item("jalebi")
      print(cart.get_total())
    expected: |
      85
      40
  - name: Refuses a quantity below 1
    code: |
      cart = Cart()
      for quantity in [0, -2]:
          try:
              cart.add_item("lassi", 40, quantity)
          except ValueError:
              print("ValueError")
      print(cart.get_total())
    expected: |
      ValueError
      ValueError
      0
  - name: Keeps carts independent
    code: |
      first_cart, second_cart = Cart(), Cart()
      first_cart.add_item("thali", 150, 1)
      print(first_cart.get_total(), second_cart.get_total())
    expected: |
      150 0
  - name: Charges delivery only on small orders
    code: |
      cart = DeliveryCart()
      print(cart.get_total())
      for _ in range(2):
          cart.add_item("dosa", 100, 1)
          print(cart.get_total())
    expected: |
      0
      130
      200
