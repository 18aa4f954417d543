title: Exceptions
minutes: 40
skills: [Java]
fileName: Upi.java
hints:
  - Catch `NumberFormatException` and throw a `PaymentException` instead.
  - In `listErrors`, put the `try` inside the loop and use `getMessage()`.
checks:
  - name: Accepts amounts at both limits
    code: |
      System.out.println(Upi.parseAmount(" 1 ") + " " + Upi.parseAmount("100000"));
    expected: |
      1 100000
  - name: Throws PaymentException for bad amounts
    code: |
      for (var text : List.of("12.5", "0", "100001")) {
        try {
          System.out.println(Upi.parseAmount(text));
        } catch (PaymentException error) {
          System.out.println(error.getMessage());
        }
      }
    expected: |
      not a number
      out of range
      out of range
  - name: Reports every failure in a batch
    code: |
      System.out.println(Upi.listErrors(List.of("ten", "250", "-4")));
    expected: |
      [ten: not a number, -4: out of range]
