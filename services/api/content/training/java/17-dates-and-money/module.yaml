title: Dates and money
minutes: 45
skills: [Java]
fileName: Invoice.java
hints:
  - Multiply by `new BigDecimal("1.18")`, then call `setScale(2, RoundingMode.HALF_UP)`.
  - Convert the instant with the `Asia/Kolkata` zone, and compare `getDayOfWeek()` with `DayOfWeek.SUNDAY`.
checks:
  - name: Adds GST with two decimal digits
    code: |
      System.out.println(Invoice.addGst(new BigDecimal("500")));
      System.out.println(Invoice.addGst(new BigDecimal("10.01")));
    expected: |
      590.00
      11.81
  - name: Rounds half a paisa up
    code: |
      System.out.println(Invoice.addGst(new BigDecimal("0.75")));
    expected: |
      0.89
  - name: Counts through a leap February
    code: |
      System.out.println(Invoice.getDueDate(Instant.parse("2024-02-05T06:00:00Z")));
    expected: |
      2024-03-06
  - name: Uses the date in India
    code: |
      System.out.println(Invoice.getDueDate(Instant.parse("2025-03-31T19:00:00Z")));
    expected: |
      2025-05-01
  - name: Moves a Sunday to Monday
    code: |
      System.out.println(Invoice.getDueDate(Instant.parse("2025-05-02T06:00:00Z")));
    expected: |
      2025-06-02
