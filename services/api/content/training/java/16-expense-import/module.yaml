title: "Project: expense import"
minutes: 70
skills: [Java]
fileName: Expenses.java
hints:
  - Loop from index 1, and report a bad row as `index + 1`.
  - Throw `IllegalArgumentException` for each broken rule, and catch it inside the loop.
checks:
  - name: Totals cleaned categories
    code: |
      var path = Path.of("expenses.csv");
      Files.write(path, List.of("category,amount", "Travel,120", " food , 80", "TRAVEL,30"));
      System.out.println(Expenses.importFile(path));
    expected: |
      Report[totals={food=80, travel=150}, badLines=[]]
  - name: Numbers bad rows as an editor does
    code: |
      var path = Path.of("expenses.csv");
      Files.write(path, List.of("category,amount", "", "rent,six", "food,50"));
      System.out.println(Expenses.importFile(path));
    expected: |
      Report[totals={food=50}, badLines=[3]]
  - name: Rejects every kind of invalid row
    code: |
      var path = Path.of("expenses.csv");
      Files.write(path, List.of("category,amount", "rent", "rent,5,", " ,40", "tea,0", "tea,-2"));
      System.out.println(Expenses.importFile(path));
    expected: |
      Report[totals={}, badLines=[2, 3, 4, 5, 6]]
  - name: Accepts a sheet with only a header
    code: |
      var path = Path.of("expenses.csv");
      Files.write(path, List.of("category,amount"));
      System.out.println(Expenses.importFile(path));
    expected: |
      Report[totals={}, badLines=[]]
