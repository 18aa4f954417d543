title: Streams and lambdas
minutes: 45
skills: [Java]
fileName: Orders.java
hints:
  - Chain `filter`, `map`, `distinct`, `sorted` and `toList`.
  - "Group with `TreeMap::new` and `Collectors.summingInt(Order::amount)`."
checks:
  - name: Lists customers once, in order
    code: |
      var orders = List.of(
        new Order("Zoya", "Pune", 500, true),
        new Order("Amit", "Delhi", 300, true),
        new Order("Zoya", "Pune", 700, true),
        new Order("Ravi", "Kochi", 900, false),
        new Order("Mala", "Agra", 299, true));
      System.out.println(Orders.listCustomers(orders, 300));
    expected: |
      [Amit, Zoya]
  - name: Leaves out undelivered orders
    code: |
      var orders = List.of(
        new Order("Zoya", "Pune", 500, true),
        new Order("Amit", "Delhi", 300, true),
        new Order("Zoya", "Pune", 700, true),
        new Order("Ravi", "Kochi", 900, false),
        new Order("Mala", "Agra", 299, true));
      System.out.println(Orders.listCustomers(orders, 800));
    expected: |
      []
  - name: Totals each city in order
    code: |
      var orders = List.of(
        new Order("Zoya", "Pune", 500, true),
        new Order("Amit", "Delhi", 300, true),
        new Order("Zoya", "Pune", 700, true),
        new Order("Ravi", "Kochi", 900, false),
        new Order("Mala", "Agra", 299, true));
      System.out.println(Orders.sumByCity(orders));
    expected: |
      {Agra=299, Delhi=300, Pune=1200}
