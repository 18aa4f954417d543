title: Making decisions
minutes: 30
skills: [Java]
fileName: PowerBill.java
hints:
  - A full first slab costs 300 rupees, and a full second slab costs 500.
  - Between 101 and 200 units, only `units - 100` units are charged at 5 rupees.
checks:
  - name: Charges the first slab
    code: |
      System.out.println(PowerBill.getAmount(0));
      System.out.println(PowerBill.getAmount(100));
    expected: |
      0
      300
  - name: Charges the second slab
    code: |
      System.out.println(PowerBill.getAmount(101));
      System.out.println(PowerBill.getAmount(200));
    expected: |
      305
      800
  - name: Charges all three slabs
    code: |
      System.out.println(PowerBill.getAmount(250));
    expected: |
      1200
  - name: Subsidises only homes up to 150 units
    code: |
      System.out.println(PowerBill.hasSubsidy(150, true));
      System.out.println(PowerBill.hasSubsidy(151, true));
      System.out.println(PowerBill.hasSubsidy(50, false));
    expected: |
      true
      false
      false
